const { withEntitlementsPlist } = require("expo/config-plugins");

/**
 * expo-notifications asks for Apple's push service, which the app does not use and which a free Apple account
 * cannot sign for. Plugins take effect last to first, so this one is listed first.
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults["aps-environment"];
    return entitlements;
  });
