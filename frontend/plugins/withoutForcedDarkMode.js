const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

/** Stops Android's "force dark", which some makers apply to light apps at night, from inverting the QR code. */
module.exports = function withoutForcedDarkMode(config) {
  return withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'android:forceDarkAllowed',
      value: 'false',
      targetApi: '29',
    });
    return modConfig;
  });
};
