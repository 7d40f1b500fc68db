const { withEntitlementsPlist } = require('expo/config-plugins');

// expo-notifications asks for push, which the app never uses and a free Apple account cannot sign.
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
