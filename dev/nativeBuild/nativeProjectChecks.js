const fs = require('node:fs');
const path = require('node:path');
const { isDeepStrictEqual } = require('node:util');

const { parse: parsePlist } = require('@expo/plist').default;
const { AndroidConfig } = require('expo/config-plugins');

function findMismatches(fileName, comparisons) {
  return Object.entries(comparisons)
    .filter(([, [actual, expected]]) => !isDeepStrictEqual(actual, expected))
    .map(
      ([name, [actual, expected]]) =>
        `${fileName}: ${name} is ${JSON.stringify(actual)}, expected ${JSON.stringify(expected)}`,
    );
}

async function findAndroidProblems(androidDirectory) {
  const mainDirectory = path.join(androidDirectory, 'app/src/main');
  const document = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(mainDirectory, 'AndroidManifest.xml'),
  );
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(document).$;
  const listPermissions = (isRemoved) =>
    document.manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  const storagePermission = document.manifest['uses-permission'].find(({ $ }) =>
    $['android:name'].endsWith('WRITE_EXTERNAL_STORAGE'),
  );
  const gradleProperties = fs.readFileSync(path.join(androidDirectory, 'gradle.properties'), 'utf8');
  const styles = fs.readFileSync(path.join(mainDirectory, 'res/values/styles.xml'), 'utf8');
  const hasFile = (filePath) => fs.existsSync(path.join(mainDirectory, filePath));

  return findMismatches('Android project', {
    permissions: [
      listPermissions(false),
      ['CAMERA', 'INTERNET', 'POST_NOTIFICATIONS', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE'],
    ],
    "the storage permission's last API level": [storagePermission?.$['android:maxSdkVersion'], '28'],
    'the microphone block': [listPermissions(true).includes('RECORD_AUDIO'), true],
    allowBackup: [application['android:allowBackup'], 'false'],
    usesCleartextTraffic: [application['android:usesCleartextTraffic'], 'false'],
    schemes: [AndroidConfig.Scheme.getSchemesFromManifest(document), ['tsela']],
    forceDarkAllowed: [styles.match(/"android:forceDarkAllowed"[^>]*>(\w+)/)?.[1], 'false'],
    'the notification icon': [hasFile('res/drawable-xxxhdpi/notification_icon.png'), true],
    'the adaptive icon': [hasFile('res/mipmap-anydpi-v26/ic_launcher.xml'), true],
    'the Firebase file': [hasFile('../../google-services.json'), true],
    "Notifee's Maven repository": [gradleProperties.includes('@notifee/react-native/android/libs'), true],
    "AsyncStorage's size limit": [gradleProperties.includes('AsyncStorage_db_size_in_MB='), true],
  });
}

function findIosProblems(iosDirectory) {
  const infoPlist = parsePlist(fs.readFileSync(path.join(iosDirectory, 'Tsela/Info.plist'), 'utf8'));
  const xcodeProject = fs.readFileSync(path.join(iosDirectory, 'Tsela.xcodeproj/project.pbxproj'), 'utf8');
  // expo-dev-client adds this key, with a build phase that deletes it from every build but Debug.
  const isStripped = (key) => xcodeProject.includes(`Delete :${key}`);
  const permissionKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription') && !isStripped(key));

  return findMismatches('Info.plist', {
    CFBundleDisplayName: [infoPlist.CFBundleDisplayName, 'Tsela'],
    permissions: [permissionKeys.sort(), ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']],
    'default permission texts': [permissionKeys.filter((key) => infoPlist[key].includes('PRODUCT_NAME')), []],
    NSAppTransportSecurity: [
      { ...infoPlist.NSAppTransportSecurity },
      { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false },
    ],
    'the tsela scheme': [infoPlist.CFBundleURLTypes.some((type) => type.CFBundleURLSchemes.includes('tsela')), true],
    'background processing': [infoPlist.UIBackgroundModes.includes('processing'), true],
  });
}

/** Returns one line for each setting of the generated release projects that differs from what the app needs. */
async function findNativeProjectProblems(projectDirectory) {
  return [
    ...(await findAndroidProblems(path.join(projectDirectory, 'android'))),
    ...findIosProblems(path.join(projectDirectory, 'ios')),
  ];
}

module.exports = { findNativeProjectProblems };
