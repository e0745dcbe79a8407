export const LinkErrorCode = {
  ADAPTER_NOT_FOUND: 'adapterNotFound',
  ADAPTER_RESET: 'adapterReset',
  BLUETOOTH_DENIED: 'bluetoothDenied',
  BLUETOOTH_OFF: 'bluetoothOff',
  LINK_LOST: 'linkLost',
  NO_VEHICLE_RESPONSE: 'noVehicleResponse',
};

/** A failure that ends the adapter session. `code` is a LinkErrorCode. */
export class LinkError extends Error {
  name = 'LinkError';

  constructor(code, options) {
    super(`Adapter link failed: ${code}`, options);
    this.code = code;
  }
}

/** A rejection handler for callers that leave link failures to the connection service. */
export function ignoreLinkError(error) {
  if (!(error instanceof LinkError)) throw error;
}
