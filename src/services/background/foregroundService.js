import { combineSubscriptions } from '../../utils/observable';
import { createTaskQueue } from '../../utils/taskQueue';

/**
 * Runs Android's foreground service while a feature needs to continue in the background. Without
 * it, Android stops the app's timers. `platform.foregroundService` is null on iOS.
 */
export function createForegroundServiceControl({
  platform,
  connection,
  alarms,
  trips,
  recorder,
  livePage,
  notices,
}) {
  const { foregroundService, appState } = platform;
  if (!foregroundService) return {};
  const queue = createTaskQueue();
  let appliedDescription = '';

  function describeActiveFeatures() {
    const hasLink = ['connected', 'reconnecting'].includes(connection.state.getState().status);
    const features = {
      Alarms: hasLink && alarms.state.getState().hasAlarms,
      Trip: hasLink && trips.state.getState().isRunning,
      Recording: recorder.state.getState().startMs !== null,
      'Live page': livePage.state.getState().isOn,
    };
    return Object.keys(features)
      .filter((name) => features[name])
      .join(' · ');
  }

  async function applyDescription(description) {
    // Android refuses to start a foreground service from the background.
    const isStartForbidden = appliedDescription === '' && appState.getState().isInBackground;
    if (description === appliedDescription || isStartForbidden) return;
    appliedDescription = description;
    try {
      await (description === '' ? foregroundService.stop() : foregroundService.show(description));
    } catch {
      notices.emit({
        tone: 'warning',
        message: 'Keep Glowplug on screen: it cannot run in the background.',
      });
    }
  }

  const observables = [
    appState,
    ...[connection, alarms, trips, recorder, livePage].map(({ state }) => state),
  ];
  const unsubscribe = combineSubscriptions(
    observables.map((observable) =>
      observable.subscribe(() => queue.enqueue(() => applyDescription(describeActiveFeatures()))),
    ),
  );

  return {
    /** Removing the app from the recent apps ends its features, so the notification goes too. */
    dispose() {
      unsubscribe();
      queue.enqueue(() => applyDescription(''));
    },
  };
}
