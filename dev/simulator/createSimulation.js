import { createObservable } from '../../src/utils/observable';
import { createFakeTransport } from '../FakeTransport';
import { createElm327Simulator } from './elm327Simulator';
import { createSimulatedVehicle } from './simulatedVehicle';
import { VEHICLES } from './vehicles';

const SLOW_REQUESTS_PER_SECOND = 8;
/** The replies for transmission temperature and oil pressure while `hasBrokenItems` is set. */
const BROKEN_REPLIES = { 221940: '?', 221470: 'NO DATA' };

/**
 * The simulated surroundings of the phone. The control sheet and the tests change `state`.
 * A Bluetooth address is a key of `vehicles`; any Wi-Fi address reaches the first vehicle.
 */
export function createSimulation({
  clock,
  vehicles = VEHICLES,
  mode = 'park',
  isClone,
  transportOptions,
}) {
  const state = createObservable({
    mode,
    isAdapterReachable: true,
    isAdapterSlow: false,
    hasBrokenItems: false,
    bluetoothAccess: 'granted',
    isLocationAllowed: true,
    hasNetwork: true,
    hasHeadsetContact: true,
    isStorageFull: false,
  });
  const simulators = new Map();
  let activeKey = Object.keys(vehicles)[0];
  let transport = null;

  function getActiveSimulator() {
    if (!simulators.has(activeKey)) {
      const vehicle = createSimulatedVehicle(vehicles[activeKey], clock);
      vehicle.model.setMode(state.getState().mode);
      simulators.set(activeKey, {
        model: vehicle.model,
        adapter: createElm327Simulator(vehicle, { isClone }),
      });
    }
    return simulators.get(activeKey);
  }

  function respond(command) {
    const brokenReply = state.getState().hasBrokenItems && BROKEN_REPLIES[command.slice(0, 6)];
    return brokenReply || getActiveSimulator().adapter.respond(command);
  }

  function applyRequestLimit() {
    transport?.setRequestLimit(
      state.getState().isAdapterSlow ? SLOW_REQUESTS_PER_SECOND : undefined,
    );
  }

  function createTransport({ address }) {
    activeKey = address in vehicles ? address : Object.keys(vehicles)[0];
    transport = createFakeTransport({
      clock,
      respond,
      isReachable: state.getState().isAdapterReachable,
      ...transportOptions,
    });
    applyRequestLimit();
    return transport;
  }

  const dropLink = () => transport?.dropLink();
  state.subscribeToKeys(['isAdapterSlow'], applyRequestLimit);
  state.subscribeToKeys(['mode'], (next) =>
    simulators.forEach(({ model }) => model.setMode(next.mode)),
  );
  state.subscribeToKeys(
    ['isAdapterReachable'],
    ({ isAdapterReachable }) => isAdapterReachable || dropLink(),
  );

  return {
    state,
    vehicles,
    createTransport,
    dropLink,
    getModel: () => getActiveSimulator().model,
    /** Returns the adapter to its default settings without a message, as a brownout can. */
    resetAdapter: () => getActiveSimulator().adapter.reset(),
  };
}
