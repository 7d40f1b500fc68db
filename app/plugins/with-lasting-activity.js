const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const CHANGES = [
  'density',
  'fontScale',
  'fontWeightAdjustment',
  'layoutDirection',
  'locale',
  'mcc',
  'mnc',
  'navigation',
];

// Android recreates an activity for each change that it does not list, and expo-image-picker stays
// tied to the old one: camera and gallery are then dead until the app is restarted.
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const { $: activity } = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const listed = activity['android:configChanges'].split('|');
    activity['android:configChanges'] = [...new Set([...listed, ...CHANGES])].join('|');
    return mod;
  });
