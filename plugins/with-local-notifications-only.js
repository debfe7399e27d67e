const { withEntitlementsPlist } = require("expo/config-plugins");

/**
 * Removes the push entitlement that expo-notifications adds. Mods run in reverse order, so this
 * plugin must precede expo-notifications in app.json.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withLocalNotificationsOnly(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
};
