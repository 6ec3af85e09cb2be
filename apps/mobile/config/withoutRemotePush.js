const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/** Notifications are local and nothing fetches in the background, but two of Expo's plugins always ask for both. */
module.exports = (config) =>
  withInfoPlist(
    withEntitlementsPlist(config, (mod) => {
      delete mod.modResults['aps-environment'];
      return mod;
    }),
    (mod) => {
      mod.modResults.UIBackgroundModes = mod.modResults.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
      return mod;
    },
  );
