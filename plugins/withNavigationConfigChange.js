const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * A Bluetooth barcode scanner changes the `navigation` configuration when it connects or sleeps.
 * Android recreates the activity on that change, unless the manifest lists it in configChanges.
 */
module.exports = function withNavigationConfigChange(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { $: attributes } = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults);
    const configChanges = new Set(attributes['android:configChanges'].split('|')).add('navigation');
    attributes['android:configChanges'] = [...configChanges].join('|');
    return manifestConfig;
  });
};
