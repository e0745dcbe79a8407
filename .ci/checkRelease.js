// Checks the output of `npm run build:native` and the generated native configuration.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const { readdirSync, readFileSync } = require('node:fs');

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'BLUETOOTH',
  'BLUETOOTH_ADMIN',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
  'CHANGE_NETWORK_STATE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_CONNECTED_DEVICE',
  'HIGH_SAMPLING_RATE_SENSORS',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'VIBRATE',
  'WAKE_LOCK',
];
const EXPECTED_IOS_USAGE_KEYS = [
  'NSBluetoothAlwaysUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
];

function checkBundle(platformName) {
  const directory = `dist/native/_expo/static/js/${platformName}`;
  const mapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  const { sources } = JSON.parse(readFileSync(`${directory}/${mapName}`, 'utf8'));
  assert.ok(sources.includes('/src/App.js'), `The ${platformName} bundle lacks /src/App.js`);
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|tests|e2e)\//.test(source)),
    [],
  );
}

function readNativeConfiguration() {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return JSON.parse(output)._internal.modResults;
}

function checkAndroidManifest(manifest) {
  const permissions = manifest['uses-permission']
    .map(({ $ }) => $)
    .filter((attributes) => attributes['tools:node'] !== 'remove');
  const findPermission = (name) =>
    permissions.find((attributes) => attributes['android:name'].endsWith(name));
  const names = permissions.map((attributes) =>
    attributes['android:name'].replace('android.permission.', ''),
  );
  assert.deepEqual(names.sort(), EXPECTED_ANDROID_PERMISSIONS);
  assert.equal(findPermission('BLUETOOTH_SCAN')['android:usesPermissionFlags'], 'neverForLocation');
  assert.equal(findPermission('ACCESS_FINE_LOCATION')['android:maxSdkVersion'], undefined);
  assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
}

function checkInfoPlist(infoPlist) {
  assert.deepEqual(
    Object.keys(infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
    EXPECTED_IOS_USAGE_KEYS,
  );
  assert.deepEqual(infoPlist.UIBackgroundModes, ['bluetooth-central']);
}

['android', 'ios'].forEach(checkBundle);
const { android, ios } = readNativeConfiguration();
checkAndroidManifest(android.manifest.manifest);
checkInfoPlist(ios.infoPlist);
console.log('The release bundles and permissions are as expected.');
