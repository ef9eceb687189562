const { version } = require('./package.json');

const BRAND_GREEN = '#093D28';
const APPLICATION_ID = 'app.niblick.golf';

// A debug build loads its bundle from Metro, so it alone keeps the INTERNET permission.
const isDebugBuild = process.env.APP_VARIANT === 'development';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Niblick',
  slug: 'niblick',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: true,
    adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor: BRAND_GREEN },
    blockedPermissions: [
      ...(isDebugBuild ? [] : ['android.permission.INTERNET']),
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 200, backgroundColor: BRAND_GREEN },
    ],
  ],
  experiments: { reactCompiler: true },
};
