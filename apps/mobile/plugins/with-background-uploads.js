const { AndroidConfig, withAndroidManifest, withInfoPlist, withPlugins } = require('expo/config-plugins');

const SERVICE_NAME = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';
const PERMISSIONS = ['FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_DATA_SYNC', 'WAKE_LOCK'];

/** react-native-background-actions declares its service without a type, which Android 14 refuses to start. */
function withDataSyncService(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.service = [
      ...(application.service ?? []).filter((service) => service.$['android:name'] !== SERVICE_NAME),
      { $: { 'android:name': SERVICE_NAME, 'android:foregroundServiceType': 'dataSync', 'android:exported': 'false' } },
    ];
    return manifestConfig;
  });
}

/** The config plugin of react-native-background-fetch changes nothing. */
function withBackgroundFetch(config) {
  return withInfoPlist(config, (plistConfig) => {
    const plist = plistConfig.modResults;
    plist.UIBackgroundModes = [...new Set([...(plist.UIBackgroundModes ?? []), 'fetch'])];
    plist.BGTaskSchedulerPermittedIdentifiers = ['com.transistorsoft.fetch'];
    return plistConfig;
  });
}

module.exports = function withBackgroundUploads(config) {
  const permissions = PERMISSIONS.map((name) => `android.permission.${name}`);
  return withPlugins(config, [
    withDataSyncService,
    withBackgroundFetch,
    [AndroidConfig.Permissions.withPermissions, permissions],
  ]);
};
