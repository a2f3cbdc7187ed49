const { readdirSync } = require('node:fs');
const path = require('node:path');
const { version } = require('./package.json');
const { permissions } = require('./src/i18n/locales/en.json');

const APPLICATION_ID = 'app.jarful';
const BRAND_COLOR = '#0b7a5a';

// A development build needs INTERNET to reach Metro. Every other build is made without it.
const isDevelopmentBuild = process.env.APP_VARIANT === 'development';

const languageTags = readdirSync(path.join(__dirname, 'src/i18n/locales'))
  .filter((fileName) => fileName.endsWith('.json'))
  .map((fileName) => path.basename(fileName, '.json'));

// iOS shows these in its permission prompts. Android writes its own.
function getNativeStrings(languageTag) {
  const strings = require(`./src/i18n/locales/${languageTag}.json`);
  return {
    ios: {
      NSCameraUsageDescription: strings.permissions.camera,
      NSLocationWhenInUseUsageDescription: strings.permissions.location,
      NSPhotoLibraryUsageDescription: strings.permissions.photos,
    },
  };
}

module.exports = {
  name: 'Jarful',
  slug: 'jarful',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  locales: Object.fromEntries(languageTags.map((tag) => [tag, getNativeStrings(tag)])),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      backgroundImage: './assets/icons/adaptive-background.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
    },
    // Without an exact alarm Android may deliver the timer notification up to an hour late.
    permissions: ['android.permission.USE_EXACT_ALARM', 'android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      ...(isDevelopmentBuild ? [] : ['android.permission.INTERNET']),
    ],
  },
  plugins: [
    './plugins/withoutPushEntitlement',
    [
      'expo-notifications',
      {
        icon: './assets/icons/notification.png',
        color: BRAND_COLOR,
        sounds: ['./assets/sounds/timer_alarm.wav'],
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/icons/splash.png', imageWidth: 180, backgroundColor: BRAND_COLOR },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissions.location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: permissions.camera,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: permissions.camera,
        photosPermission: permissions.photos,
        microphonePermission: false,
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    // `supportsRTL` and `forcesRTL` stay unset: either value overrides the direction on each start.
    ['expo-localization', { supportedLocales: languageTags }],
  ],
};
