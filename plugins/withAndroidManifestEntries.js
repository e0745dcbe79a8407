const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

function replaceEntry(entries = [], attributes) {
  const otherEntries = entries.filter(({ $ }) => $['android:name'] !== attributes['android:name']);
  return [...otherEntries, { $: attributes }];
}

/** Adds the manifest entries that no library's config plugin provides. */
module.exports = function withAndroidManifestEntries(appConfig) {
  return withAndroidManifest(appConfig, (config) => {
    const { manifest } = config.modResults;
    const application = getMainApplicationOrThrow(config.modResults);

    // The ble-plx option for this flag would also cap the location permissions, which GPS needs.
    manifest['uses-permission'] = replaceEntry(manifest['uses-permission'], {
      'android:name': 'android.permission.BLUETOOTH_SCAN',
      'android:usesPermissionFlags': 'neverForLocation',
    });
    application.service = replaceEntry(application.service, {
      'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
      'android:foregroundServiceType': 'connectedDevice',
    });
    addMetaDataItemToMainApplication(application, 'android.webkit.WebView.MetricsOptOut', 'true');
    addMetaDataItemToMainApplication(
      application,
      'android.webkit.WebView.EnableSafeBrowsing',
      'false',
    );
    return config;
  });
};
