// Reminders are local notifications, so the app needs no push certificate.
const { withEntitlementsPlist } = require("expo/config-plugins");

module.exports = (config) =>
  withEntitlementsPlist(config, (modified) => {
    delete modified.modResults["aps-environment"];
    return modified;
  });
