import { Buffer } from 'buffer';

const CONNECT_TIMEOUT_MS = 10000;
const HIGH_CONNECTION_PRIORITY = 1;

async function listCharacteristics(device) {
  await device.discoverAllServicesAndCharacteristics();
  const services = await device.services();
  return (await Promise.all(services.map((service) => service.characteristics()))).flat();
}

/**
 * Connects to a BLE device and resolves with the result of
 * `setUp({ characteristics, monitor, disconnect })`. It disconnects if `setUp` fails.
 */
export async function connectBleDevice({ manager, os, deviceId, onDisconnect }, setUp) {
  const device = await manager.connectToDevice(deviceId, { timeout: CONNECT_TIMEOUT_MS });
  const subscriptions = [device.onDisconnected(onDisconnect)];

  function disconnect() {
    subscriptions.splice(0).forEach((subscription) => subscription.remove());
    // Rejects when the device has already disconnected.
    device.cancelConnection().catch(() => {});
  }

  function monitor(characteristic, onBytes) {
    const subscription = characteristic.monitor((error, notification) => {
      if (error) onDisconnect();
      else if (notification.value) onBytes(Buffer.from(notification.value, 'base64'));
    });
    subscriptions.push(subscription);
  }

  try {
    // A refused priority request only leaves the default connection interval in place.
    if (os === 'android')
      await device.requestConnectionPriority(HIGH_CONNECTION_PRIORITY).catch(() => {});
    return await setUp({ characteristics: await listCharacteristics(device), monitor, disconnect });
  } catch (error) {
    disconnect();
    throw error;
  }
}
