const { AndroidConfig } = require('expo/config-plugins');

// Android's AsyncStorage holds 6 MB by default, which the drivers of one shared phone could fill.
module.exports = AndroidConfig.BuildProperties.createBuildGradlePropsConfigPlugin(
  [{ propName: 'AsyncStorage_db_size_in_MB', propValueGetter: () => '200' }],
  'withStorageRoom',
);
