const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/** On iOS, expo-task-manager adds background fetch and expo-notifications adds remote push. The app uses neither. */
module.exports = (config) => {
  const withoutFetch = withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = mod.modResults.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return mod;
  });
  return withEntitlementsPlist(withoutFetch, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
};
