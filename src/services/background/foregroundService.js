import { createTaskQueue } from '../../utils/taskQueue';

/**
 * Runs Android's foreground service while a feature needs to continue in the background. Without
 * it, Android stops the app's timers. `platform.foregroundService` is null on iOS.
 */
export function startForegroundServiceControl({
  platform,
  connection,
  alarms,
  trips,
  recorder,
  livePage,
  notices,
}) {
  const { foregroundService, appState } = platform;
  if (!foregroundService) return;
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

  async function applyFeatures() {
    const description = describeActiveFeatures();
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
  observables.forEach((observable) => observable.subscribe(() => queue.enqueue(applyFeatures)));
}
