const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Otherwise Android's messaging library registers with Google at launch, before the user opts in to push. */
function withoutPushAutoInit(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      'firebase_messaging_auto_init_enabled',
      'false',
    );
    return manifestConfig;
  });
}

module.exports = withoutPushAutoInit;
