const FIRST_API_WITH_BLUETOOTH_PERMISSIONS = 31;
const ACCESS_BY_STATE = {
  PoweredOn: 'granted',
  PoweredOff: 'off',
  Unsupported: 'off',
  Unauthorized: 'denied',
};

/**
 * Bluetooth permission and discovery. Devices are `{ address, name, radio }`, where `radio` is
 * `ble` or `classic`. `classic` is null on iOS.
 */
export function createBluetooth({ BleManager, classic, os, apiLevel, permissions }) {
  let manager = null;

  /** Constructing the manager shows the iOS permission prompt, so it waits for the first use. */
  function getManager() {
    manager ??= new BleManager();
    return manager;
  }

  async function hasAndroidPermissions(shouldPrompt) {
    const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = permissions.PERMISSIONS;
    const names =
      apiLevel >= FIRST_API_WITH_BLUETOOTH_PERMISSIONS
        ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
        : [ACCESS_FINE_LOCATION];
    const areGranted = async () =>
      (await Promise.all(names.map((name) => permissions.check(name)))).every(Boolean);
    if (shouldPrompt && !(await areGranted())) await permissions.requestMultiple(names);
    return areGranted();
  }

  /** Resolves with `granted`, `denied` or `off`. */
  async function getAccess({ shouldPrompt }) {
    if (os === 'android' && !(await hasAndroidPermissions(shouldPrompt))) return 'denied';
    return new Promise((resolve) => {
      const subscription = getManager().onStateChange((state) => {
        if (!ACCESS_BY_STATE[state]) return;
        subscription.remove();
        resolve(ACCESS_BY_STATE[state]);
      }, true);
    });
  }

  async function listPairedDevices() {
    const devices = (await classic?.getBondedDevices()) ?? [];
    return devices
      .filter(({ type }) => type !== 'LOW_ENERGY')
      .map(({ address, name }) => ({ address, name: name ?? address, radio: 'classic' }));
  }

  const stopScan = () => getManager().stopDeviceScan();

  /** Scans without a service filter, because many adapters do not advertise their service. */
  async function startScan({ onDevice, onError }) {
    // Starting a second scan would leak the first scan's listener.
    await stopScan();
    await getManager().startDeviceScan(null, null, (error, device) => {
      if (error) return onError(error);
      const name = device.localName ?? device.name;
      if (name) onDevice({ address: device.id, name, radio: 'ble' });
    });
  }

  return { getManager, getAccess, listPairedDevices, startScan, stopScan };
}
