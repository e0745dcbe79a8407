import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { usePalette } from '../contexts/PaletteContext';
import { ConnectScreen } from '../screens/connect/ConnectScreen';
import { CustomItemScreen } from '../screens/customItems/CustomItemScreen';
import { CustomItemsScreen } from '../screens/customItems/CustomItemsScreen';
import { AddPageScreen } from '../screens/dashboard/AddPageScreen';
import { EditPageScreen } from '../screens/dashboard/EditPageScreen';
import { SnapshotsScreen } from '../screens/emissions/SnapshotsScreen';
import { HeadsetScreen } from '../screens/HeadsetScreen';
import { ItemSettingsScreen } from '../screens/itemSettings/ItemSettingsScreen';
import { PlotScreen } from '../screens/PlotScreen';
import { RecordingScreen } from '../screens/recordings/RecordingScreen';
import { RecordingsScreen } from '../screens/recordings/RecordingsScreen';
import { ReplayScreen } from '../screens/recordings/ReplayScreen';
import { SensorsScreen } from '../screens/sensors/SensorsScreen';
import { CommandFileScreen } from '../screens/service/CommandFileScreen';
import { ProcedureScreen } from '../screens/service/ProcedureScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { StatisticsScreen } from '../screens/statistics/StatisticsScreen';
import { TimerSetupScreen } from '../screens/timers/TimerSetupScreen';
import { TimersScreen } from '../screens/timers/TimersScreen';
import { FuelSetupScreen } from '../screens/trip/FuelSetupScreen';
import { CodeHistoryScreen } from '../screens/troubleCodes/CodeHistoryScreen';
import { TroubleCodesScreen } from '../screens/troubleCodes/TroubleCodesScreen';
import { WebViewScreen } from '../screens/WebViewScreen';
import { renderScreenLayout } from './ScreenVisibility';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

const SCREENS = {
  Tabs: TabNavigator,
  Connect: ConnectScreen,
  AddPage: AddPageScreen,
  EditPage: EditPageScreen,
  ItemSettings: ItemSettingsScreen,
  Plot: PlotScreen,
  Statistics: StatisticsScreen,
  Timers: TimersScreen,
  TimerSetup: TimerSetupScreen,
  Recordings: RecordingsScreen,
  Recording: RecordingScreen,
  Replay: ReplayScreen,
  FuelSetup: FuelSetupScreen,
  Snapshots: SnapshotsScreen,
  TroubleCodes: TroubleCodesScreen,
  CodeHistory: CodeHistoryScreen,
  Procedure: ProcedureScreen,
  CommandFile: CommandFileScreen,
  WebView: WebViewScreen,
  Sensors: SensorsScreen,
  Headset: HeadsetScreen,
  CustomItems: CustomItemsScreen,
  CustomItem: CustomItemScreen,
  Settings: SettingsScreen,
};

// A back swipe from anywhere on the screen would compete with panning a plot.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function RootNavigator() {
  return (
    <NavigationContainer theme={usePalette().isDark ? DarkTheme : DefaultTheme}>
      <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={SCREEN_OPTIONS}>
        {Object.entries(SCREENS).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
