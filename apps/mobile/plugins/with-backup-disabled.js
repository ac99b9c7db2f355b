const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Gradle refuses to merge the manifests if a library sets allowBackup, unless the app's value is marked to win. */
module.exports = function withBackupDisabled(config) {
  return withAndroidManifest({ ...config, android: { ...config.android, allowBackup: false } }, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$['tools:replace'] = 'android:allowBackup';
    return manifestConfig;
  });
};
