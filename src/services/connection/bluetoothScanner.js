import { createObservable } from '../../utils/observable';
import { LinkErrorCode } from '../adapter/LinkError';

const SCAN_DURATION_MS = 12000;
const HEADSET_NAME = /mindwave/i;

/** Finds Bluetooth devices. `status` is `idle`, `scanning`, `finished`, `failed`, `denied` or `off`. */
export function createBluetoothScanner({ platform: { bluetooth, clock }, connection }) {
  const state = createObservable({ status: 'idle', devices: [] });
  let cancelTimeout = null;

  function addDevice(device) {
    const { devices } = state.getState();
    const isHeadset = HEADSET_NAME.test(device.name);
    // A headset also has a Classic radio, which the app does not use.
    const isUsable = !isHeadset || device.radio === 'ble';
    if (!isUsable || devices.some(({ address }) => address === device.address)) return;
    state.setState({ devices: [...devices, { ...device, isHeadset }] });
  }

  function endScan(status) {
    if (state.getState().status !== 'scanning') return;
    cancelTimeout();
    // Rejects when Bluetooth was switched off, which has also ended the scan.
    bluetooth.stopScan().catch(() => {});
    state.setState({ status });
  }

  const stopScan = () => endScan('finished');
  const failScan = () => endScan('failed');

  async function startScan() {
    const access = await bluetooth.getAccess({ shouldPrompt: true });
    stopScan();
    state.setState({ status: access === 'granted' ? 'scanning' : access, devices: [] });
    if (access !== 'granted') return;
    cancelTimeout = clock.startTimeout(stopScan, SCAN_DURATION_MS);
    await Promise.all([
      bluetooth.startScan({ onDevice: addDevice, onError: failScan }),
      bluetooth.listPairedDevices().then((devices) => devices.forEach(addDevice)),
    ]).catch(failScan);
  }

  connection.state.subscribeToKeys(['errorCode'], ({ errorCode }) => {
    if (errorCode === LinkErrorCode.BLUETOOTH_DENIED)
      state.setState({ status: 'denied', devices: [] });
  });

  return { state, startScan, stopScan, dispose: stopScan };
}
