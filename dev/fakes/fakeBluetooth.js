import { createSubscriptionGroup } from '../../src/utils/observable';

const DISCOVERY_INTERVAL_MS = 250;

/** Discovers each simulated vehicle as an adapter, and one headset. */
export function createFakeBluetooth({ clock, simulation }) {
  const discoveryTimers = createSubscriptionGroup();
  const devices = [
    ...Object.entries(simulation.vehicles).map(([address, { name }]) => ({
      address,
      name,
      radio: 'ble',
    })),
    { address: 'headset', name: 'MindWave Mobile', radio: 'ble' },
  ];

  return {
    getAccess: async () => simulation.state.getState().bluetoothAccess,
    listPairedDevices: async () => [],
    async startScan({ onDevice }) {
      discoveryTimers.replace(
        devices.map((device, index) =>
          clock.startTimeout(() => onDevice(device), (index + 1) * DISCOVERY_INTERVAL_MS),
        ),
      );
    },
    stopScan: async () => discoveryTimers.clear(),
  };
}
