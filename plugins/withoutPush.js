const { withEntitlementsPlist } = require('expo/config-plugins');

// expo-notifications asks for push, but our reminders are local. Mods run last to first,
// so this plugin must be listed before that one.
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
