const fs = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/** Adds the 96-pixel `image` as the Android drawable that alerts name. Notifee has no config plugin of its own. */
module.exports = function withNotificationIcon(config, { image }) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const drawableDirectory = path.join(platformProjectRoot, 'app/src/main/res/drawable-xxxhdpi');
      await fs.mkdir(drawableDirectory, { recursive: true });
      await fs.copyFile(path.resolve(projectRoot, image), path.join(drawableDirectory, 'notification_icon.png'));
      return modConfig;
    },
  ]);
};
