const { withGradleProperties } = require('expo/config-plugins');

/** AsyncStorage's default on Android is 6 MB, which an editor of many large wards could fill. */
function withLargerStorage(config) {
  const property = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '64' };
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter(({ key }) => key !== property.key),
      property,
    ];
    return gradleConfig;
  });
}

module.exports = withLargerStorage;
