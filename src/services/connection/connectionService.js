import { isDuramax } from '../../constants/engineProfiles';
import { removeDuplicates } from '../../utils/collections';
import { createEmitter, createObservable } from '../../utils/observable';
import { createTaskQueue } from '../../utils/taskQueue';
import { ignoreLinkError, LinkError, LinkErrorCode } from '../adapter/LinkError';
import { discoverDuramaxItems } from './discoverItems';
import { openSession } from './openSession';

const RECONNECT_DELAY_MS = 5000;
const ACCESS_ERROR_CODES = {
  denied: LinkErrorCode.BLUETOOTH_DENIED,
  off: LinkErrorCode.BLUETOOTH_OFF,
};
/** After these failures the adapter is still reachable, so its transport stays open. */
const ADAPTER_REACHABLE_CODES = [LinkErrorCode.ADAPTER_RESET, LinkErrorCode.NO_VEHICLE_RESPONSE];

const DISCONNECTED_STATE = {
  status: 'disconnected',
  adapter: null,
  session: null,
  errorCode: null,
  progress: {},
};

function describeVehicle({ vin, protocol, pidsByEcu, fuelType, standardItemIds }) {
  const supportedPids = removeDuplicates(
    [...pidsByEcu.values()].flatMap((pids) => [...pids]),
  ).sort();
  return { vin, protocol: protocol.id, supportedPids, fuelType, standardItemIds };
}

/**
 * Connects to an adapter and keeps the connection alive.
 *
 * `status` is `disconnected`, `connecting`, `connected`, `reconnecting` or `failed`. `session` is
 * set while connected (see openSession), and `errorCode` names the latest failure.
 */
export function createConnectionService({ platform, configuration }) {
  const { clock } = platform;
  const state = createObservable(DISCONNECTED_STATE);
  const identifications = createEmitter();
  const duramaxDiscoveries = createEmitter();
  // Native connection attempts cannot be cancelled and must not overlap.
  const openQueue = createTaskQueue();
  /** The user's current request to be connected: `{ adapter, shouldRetry, transport, cancelRetry }`. */
  let activeLink = null;

  async function openTransport(link) {
    if (link.adapter.kind !== 'wifi') {
      const access = await platform.bluetooth.getAccess({ shouldPrompt: !link.shouldRetry });
      if (access !== 'granted') throw new LinkError(ACCESS_ERROR_CODES[access]);
    }
    if (link !== activeLink) throw new LinkError(LinkErrorCode.LINK_LOST);
    link.transport = platform.createTransport(link.adapter);
    await link.transport.open().catch((cause) => {
      throw new LinkError(LinkErrorCode.ADAPTER_NOT_FOUND, { cause });
    });
  }

  async function probeDuramaxItems(session) {
    const { vehicle } = configuration.getState();
    if (!isDuramax(vehicle)) return;
    duramaxDiscoveries.emit({
      vehicleId: vehicle.id,
      itemIds: await discoverDuramaxItems(session),
    });
  }

  /** Runs one session and resolves with the LinkError that ends it. */
  async function runSession(link, followsReset) {
    const setState = (properties) => link === activeLink && state.setState(properties);
    if (!link.transport) await openQueue.enqueue(() => openTransport(link));
    const { transport } = link;
    setState({ progress: {} });
    const session = await openSession({
      transport,
      clock,
      followsReset,
      getTimeouts: () => configuration.getState().settings,
      onProgress: (progress) =>
        setState({ progress: { ...state.getState().progress, ...progress } }),
    });
    const unsubscribe = transport.onClose(() =>
      session.client.end(new LinkError(LinkErrorCode.LINK_LOST)),
    );
    try {
      identifications.emit({ adapter: link.adapter, identity: describeVehicle(session) });
      await probeDuramaxItems(session);
      link.shouldRetry = true;
      setState({ status: 'connected', session, errorCode: null });
      return await session.client.ended;
    } finally {
      unsubscribe();
    }
  }

  async function maintainLink(link, followsReset = false) {
    const error = await runSession(link, followsReset).catch((failure) => failure);
    if (link !== activeLink) return;
    const errorCode = error instanceof LinkError ? error.code : LinkErrorCode.ADAPTER_NOT_FOUND;
    const wasConnected = state.getState().status === 'connected';
    if (!link.shouldRetry || !ADAPTER_REACHABLE_CODES.includes(errorCode)) {
      link.transport?.close();
      link.transport = null;
    }
    state.setState({
      status: link.shouldRetry ? 'reconnecting' : 'failed',
      session: null,
      errorCode,
    });
    if (!link.shouldRetry) return;
    const isReset = errorCode === LinkErrorCode.ADAPTER_RESET;
    const delayMs = isReset && wasConnected ? 0 : RECONNECT_DELAY_MS;
    link.cancelRetry = clock.startTimeout(() => maintainLink(link, isReset), delayMs);
  }

  function disconnect() {
    const link = activeLink;
    activeLink = null;
    link?.cancelRetry?.();
    link?.transport?.close();
    state.setState(DISCONNECTED_STATE);
  }

  /** With `shouldRetry`, a failed first attempt is repeated like a lost connection. */
  function connect(adapter, { shouldRetry = false } = {}) {
    disconnect();
    activeLink = { adapter, shouldRetry, transport: null, cancelRetry: null };
    state.setState({ status: 'connecting', adapter });
    maintainLink(activeLink);
  }

  configuration.subscribe(({ vehicle }, previous) => {
    const { session } = state.getState();
    if (session && !isDuramax(previous.vehicle) && isDuramax(vehicle)) {
      probeDuramaxItems(session).catch(ignoreLinkError);
    }
  });

  return {
    state,
    connect,
    disconnect,
    dispose: disconnect,
    onVehicleIdentified: identifications.subscribe,
    onDuramaxItemsDiscovered: duramaxDiscoveries.subscribe,
  };
}
