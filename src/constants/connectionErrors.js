/** What the user is told for each LinkErrorCode. `wifiRemedy` replaces `remedy` for Wi-Fi adapters. */
export const CONNECTION_ERRORS = {
  adapterNotFound: {
    title: 'Adapter not found',
    remedy:
      'Check that the adapter is plugged in with its light on, and that no other app or phone is using it.',
    wifiRemedy:
      'Join the adapter’s Wi-Fi network and check its address. On an iPhone, also allow Local Network for Glowplug in Settings.',
  },
  noVehicleResponse: {
    title: 'No response from vehicle (ignition on?)',
    remedy:
      'Turn the key to Run or start the engine, and push the adapter fully in. A 2004 or 2005 truck needs an adapter that supports J1850 VPW.',
  },
  bluetoothDenied: {
    title: 'Bluetooth permission denied',
    remedy: 'Allow Bluetooth (Nearby devices) for Glowplug in your phone’s settings.',
  },
  bluetoothOff: {
    title: 'Bluetooth is off',
    remedy: 'Switch Bluetooth on in your phone’s settings, then try again.',
  },
  linkLost: {
    title: 'Connection lost',
    remedy: 'Keep the phone near the adapter, and check that it is still plugged in.',
  },
  adapterReset: {
    title: 'The adapter restarted',
    remedy: 'This can happen when the battery dips during cranking.',
  },
};
