const { copyFile, mkdir } = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/** Adds the `ic_notification` drawable, which Android shows in the status bar. */
module.exports = function withNotificationIcon(config) {
  return withDangerousMod(config, [
    'android',
    async (androidConfig) => {
      const { projectRoot, platformProjectRoot } = androidConfig.modRequest;
      const outputDirectory = path.join(platformProjectRoot, 'app/src/main/res/drawable-xxxhdpi');
      await mkdir(outputDirectory, { recursive: true });
      await copyFile(
        path.join(projectRoot, 'assets/brand/notification-icon.png'),
        path.join(outputDirectory, 'ic_notification.png'),
      );
      return androidConfig;
    },
  ]);
};
