const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes the push entitlement, which expo-notifications always adds although the app schedules
 * only local notifications. Mods run in reverse order: list this plugin before expo-notifications.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
