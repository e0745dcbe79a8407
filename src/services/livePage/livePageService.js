import { createObservable, createSubscriptionGroup } from '../../utils/observable';
import { createTaskQueue } from '../../utils/taskQueue';
import { createAccessCode } from './accessControl';
import { getLocalPeerAddress, startHttpServer } from './httpServer';
import { createRequestHandler } from './requestHandler';

export const LIVE_PAGE_PORT = 8377;
const STATUS_INTERVAL_MS = 2000;
const OFF_STATE = {
  isOn: false,
  hasFailed: false,
  accessCode: null,
  port: null,
  address: null,
  viewerCount: 0,
};

/** Serves the Dashboard to browsers on the local network. `address` is null without a usable one. */
export function createLivePageService(services) {
  const { platform, configuration } = services;
  const { clock, net, appState } = platform;
  const state = createObservable(OFF_STATE);
  const subscriptions = createSubscriptionGroup();
  const queue = createTaskQueue();
  const recentViewers = new Set();

  const readAddress = () => platform.getIpAddress().then(getLocalPeerAddress, () => null);

  async function updateStatus() {
    const viewerCount = recentViewers.size;
    recentViewers.clear();
    const address = await readAddress();
    if (state.getState().isOn) state.setState({ viewerCount, address });
  }

  function stopServer(hasFailed = false) {
    subscriptions.clear();
    state.setState({ ...OFF_STATE, hasFailed });
  }

  async function startServer(accessCode) {
    subscriptions.clear();
    try {
      const html = await platform.loadLivePageHtml();
      const handleRequest = createRequestHandler({
        services,
        html,
        accessCode,
        onViewerRequest: (client) => recentViewers.add(client),
      });
      const { port, close } = await startHttpServer({
        net,
        clock,
        port: LIVE_PAGE_PORT,
        handleRequest,
        onFailure: () => stopServer(true),
      });
      subscriptions.replace([close, clock.startInterval(updateStatus, STATUS_INTERVAL_MS)]);
      state.setState({ ...OFF_STATE, isOn: true, accessCode, port, address: await readAddress() });
    } catch {
      stopServer(true);
    }
  }

  const setEnabled = (isEnabled) =>
    queue.enqueue(() =>
      isEnabled ? startServer(createAccessCode(platform.random)) : stopServer(),
    );

  // iOS closes the listening socket of a suspended app.
  appState.subscribe(({ isInBackground }) => {
    const { isOn, accessCode } = state.getState();
    if (platform.os === 'ios' && isOn && !isInBackground)
      queue.enqueue(() => startServer(accessCode));
  });

  return {
    state,
    setEnabled,
    start() {
      if (configuration.getState().settings.isLivePageOnAtLaunch) setEnabled(true);
    },
    dispose: () => stopServer(),
  };
}
