const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

/** Raises AsyncStorage's total limit on Android, whose default of 6 MB a large fleet would exceed. */
module.exports = function withAsyncStorageSize(config, { megabytes }) {
  return withGradleProperties(config, (modConfig) => {
    const otherProperties = modConfig.modResults.filter(({ key }) => key !== PROPERTY_KEY);
    modConfig.modResults = [...otherProperties, { type: 'property', key: PROPERTY_KEY, value: String(megabytes) }];
    return modConfig;
  });
};
