import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { MoreScreen } from '../screens/MoreScreen';
import { FloatingTabBar } from './FloatingTabBar';
import { renderScreenLayout } from './ScreenVisibility';

const Tab = createBottomTabNavigator();
const renderTabBar = (props) => <FloatingTabBar {...props} />;

export function TabNavigator() {
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Dashboard" component={DashboardScreen} options={{ iconName: 'gauge' }} />
      <Tab.Screen
        name="More"
        component={MoreScreen}
        options={{ iconName: 'dots-horizontal-circle' }}
      />
    </Tab.Navigator>
  );
}
