import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSelector } from 'react-redux';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { EmissionsScreen } from '../screens/emissions/EmissionsScreen';
import { MoreScreen } from '../screens/MoreScreen';
import { ServiceScreen } from '../screens/service/ServiceScreen';
import { TripScreen } from '../screens/trip/TripScreen';
import { selectIsDuramax } from '../store/vehiclesSlice';
import { FloatingTabBar } from './FloatingTabBar';
import { renderScreenLayout } from './ScreenVisibility';

const Tab = createBottomTabNavigator();
const renderTabBar = (props) => <FloatingTabBar {...props} />;

export function TabNavigator() {
  const isDuramax = useSelector(selectIsDuramax);
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Dashboard" component={DashboardScreen} options={{ iconName: 'gauge' }} />
      <Tab.Screen name="Trip" component={TripScreen} options={{ iconName: 'gas-station' }} />
      <Tab.Screen name="Emissions" component={EmissionsScreen} options={{ iconName: 'leaf' }} />
      {isDuramax && (
        <Tab.Screen name="Service" component={ServiceScreen} options={{ iconName: 'wrench' }} />
      )}
      <Tab.Screen
        name="More"
        component={MoreScreen}
        options={{ iconName: 'dots-horizontal-circle' }}
      />
    </Tab.Navigator>
  );
}
