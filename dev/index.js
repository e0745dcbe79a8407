import { registerRootComponent } from 'expo';
import { openDatabaseAsync } from 'expo-sqlite';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { App } from '../src/App';
import { LoadingState } from '../src/components/common/EmptyState';
import { createAlarmOutput } from '../src/platform/createAlarmOutput';
import { createAppState } from '../src/platform/createAppState';
import { createClock } from '../src/platform/createClock';
import { loadLivePageHtml } from '../src/platform/loadLivePageHtml';
import { createFakePlatform } from './fakes/createFakePlatform';
import { limitStorage } from './fakes/limitStorage';
import { createBrowserFiles } from './preview/browserFiles';
import { ControlSheet } from './preview/ControlSheet';
import { LivePageFrame } from './preview/LivePageFrame';
import { relayNet } from './preview/relayNet';
import { addSampleHistory, LARGE_HISTORY, SMALL_HISTORY } from './preview/sampleHistory';
import { createSimulation } from './simulator/createSimulation';

const clock = createClock();
const simulation = createSimulation({ clock, mode: 'drive', transportOptions: { delayMs: 10 } });

const platform = {
  ...createFakePlatform({ clock, simulation }),
  // Opening /?withoutCommands shows Service as the release app ships it.
  ...(window.location.search === '?withoutCommands' && { presetCommandFile: null }),
  net: relayNet,
  loadLivePageHtml: () => loadLivePageHtml(async (uri) => (await fetch(uri)).text()),
  LivePageView: LivePageFrame,
  files: createBrowserFiles(simulation),
  appState: createAppState(),
  alarmOutput: createAlarmOutput('web'),
  openDatabase: async () =>
    limitStorage(await openDatabaseAsync('glowplug-preview.db'), simulation),
};

function Preview() {
  const [pendingHistory, setPendingHistory] = useState(null);
  const isAddingHistory = pendingHistory !== null;
  useEffect(() => {
    if (pendingHistory)
      addSampleHistory(platform, pendingHistory).then(() => setPendingHistory(null));
  }, [pendingHistory]);

  const actions = [
    { title: 'Drop the link', onPress: simulation.dropLink },
    {
      title: 'Add sample history',
      isBusy: isAddingHistory,
      onPress: () => setPendingHistory(SMALL_HISTORY),
    },
    {
      title: 'Add 1,000 of each record',
      isDisabled: isAddingHistory,
      onPress: () => setPendingHistory(LARGE_HISTORY),
    },
  ];
  return (
    <View style={StyleSheet.absoluteFill}>
      <ControlSheet simulation={simulation} actions={actions} />
      {isAddingHistory ? (
        <LoadingState message="Adding sample history…" />
      ) : (
        <App platform={platform} />
      )}
    </View>
  );
}

registerRootComponent(Preview);
