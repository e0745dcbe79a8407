import { registerRootComponent } from 'expo';
import { openDatabaseAsync } from 'expo-sqlite';
import { StyleSheet, View } from 'react-native';
import { App } from '../src/App';
import { createAlarmOutput } from '../src/platform/createAlarmOutput';
import { createAppState } from '../src/platform/createAppState';
import { createClock } from '../src/platform/createClock';
import { createFakePlatform } from './fakes/createFakePlatform';
import { limitStorage } from './fakes/limitStorage';
import { createBrowserFiles } from './preview/browserFiles';
import { ControlSheet } from './preview/ControlSheet';
import { createSimulation } from './simulator/createSimulation';

const clock = createClock();
const simulation = createSimulation({ clock, mode: 'drive', transportOptions: { delayMs: 25 } });

const platform = {
  ...createFakePlatform({ clock, simulation }),
  files: createBrowserFiles(simulation),
  appState: createAppState(),
  alarmOutput: createAlarmOutput('web'),
  openDatabase: async () =>
    limitStorage(await openDatabaseAsync('glowplug-preview.db'), simulation),
};

const actions = [{ title: 'Drop the link', onPress: simulation.dropLink }];

function Preview() {
  return (
    <View style={StyleSheet.absoluteFill}>
      <ControlSheet simulation={simulation} actions={actions} />
      <App platform={platform} />
    </View>
  );
}

registerRootComponent(Preview);
