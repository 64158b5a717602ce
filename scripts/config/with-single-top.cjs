const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * Under the template's `singleTask`, opening the app from its icon closes whatever lies on top of it. That includes
 * Play's payment sheet, for a buyer who has been to their bank's app.
 */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults).$['android:launchMode'] = 'singleTop';
    return mod;
  });
