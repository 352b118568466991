const path = require('node:path');

const { version } = require('./package.json');

const APP_ID = 'za.tsela.app';
const CAMERA_PERMISSION_TEXT = 'Tsela uses the camera to photograph your documents and to scan licence discs.';
const PHOTOS_PERMISSION_TEXT = 'Tsela attaches the photos that you choose to your permit application.';

// Libraries and Expo's template declare these, and the app uses none of them.
const BLOCKED_ANDROID_PERMISSIONS = [
  'ACCESS_NOTIFICATION_POLICY',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SCHEDULE_EXACT_ALARM',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'WRITE_SETTINGS',
].map((name) => `android.permission.${name}`);

function readVariable(name) {
  if (!process.env[name]) throw new Error(`${name} is not set; see docs/phone-builds.md`);
  return process.env[name];
}

function readServerUrl(isRelease) {
  const serverUrl = readVariable('EXPO_PUBLIC_SERVER_URL').replace(/\/+$/, '');
  if (isRelease && !serverUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_SERVER_URL must start with https:// unless APP_VARIANT=development, got ${serverUrl}`);
  }
  return serverUrl;
}

module.exports = () => {
  const isRelease = process.env.APP_VARIANT !== 'development';
  const notifeeDirectory = path.dirname(require.resolve('@notifee/react-native/package.json'));

  return {
    name: 'Tsela',
    slug: 'tsela',
    scheme: 'tsela',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    icon: './assets/icon.png',
    extra: { serverUrl: readServerUrl(isRelease) },
    ios: {
      bundleIdentifier: APP_ID,
      googleServicesFile: readVariable('GOOGLE_SERVICE_INFO_PLIST'),
      infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: !isRelease } },
    },
    android: {
      package: APP_ID,
      googleServicesFile: readVariable('GOOGLE_SERVICES_JSON'),
      adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#F59E0B' },
      allowBackup: false,
      permissions: ['android.permission.CAMERA', 'android.permission.POST_NOTIFICATIONS'],
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    },
    plugins: [
      '@react-native-firebase/app',
      '@react-native-firebase/crashlytics',
      '@react-native-community/datetimepicker',
      'expo-background-task',
      [
        'expo-build-properties',
        {
          android: {
            usesCleartextTraffic: !isRelease,
            extraMavenRepos: [path.join(notifeeDirectory, 'android', 'libs')],
          },
          ios: { useFrameworks: 'dynamic' },
        },
      ],
      [
        'expo-camera',
        { cameraPermission: CAMERA_PERMISSION_TEXT, microphonePermission: false, recordAudioAndroid: false },
      ],
      ['expo-dev-client', { addGeneratedScheme: !isRelease }],
      [
        'expo-image-picker',
        {
          cameraPermission: CAMERA_PERMISSION_TEXT,
          photosPermission: PHOTOS_PERMISSION_TEXT,
          microphonePermission: false,
        },
      ],
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: '#FFFFFF' }],
      ['./plugins/withNotificationIcon', { image: './assets/notification-icon.png' }],
      ['./plugins/withAsyncStorageSize', { megabytes: 50 }],
      './plugins/withLegacyCameraStorage',
      './plugins/withoutForcedDarkMode',
    ],
  };
};
