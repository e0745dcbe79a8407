import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { usePalette } from '../contexts/PaletteContext';
import { ConnectScreen } from '../screens/connect/ConnectScreen';
import { EditPageScreen } from '../screens/dashboard/EditPageScreen';
import { ItemSettingsScreen } from '../screens/itemSettings/ItemSettingsScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { renderScreenLayout } from './ScreenVisibility';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

const SCREENS = {
  Tabs: TabNavigator,
  Connect: ConnectScreen,
  EditPage: EditPageScreen,
  ItemSettings: ItemSettingsScreen,
  Settings: SettingsScreen,
};

export function RootNavigator() {
  return (
    <NavigationContainer theme={usePalette().isDark ? DarkTheme : DefaultTheme}>
      <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={{ headerShown: false }}>
        {Object.entries(SCREENS).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
