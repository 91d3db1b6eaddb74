const PAGE_COLORS = { light: '#F7F4EC', dark: '#1A1813' };
const BRAND_COLOR = '#2C5F4B';
const CAMERA_REASON = 'Lovage uses the camera for photos of your meals and of menus.';
const MICROPHONE_REASON = 'Lovage uses the microphone when you log a meal or a flare by voice.';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Lovage',
  slug: 'lovage',
  scheme: 'lovage',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'app.lovage',
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: 'app.lovage',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      'android.permission.ACCESS_NOTIFICATION_POLICY',
      'android.permission.BROADCAST_CLOSE_SYSTEM_DIALOGS',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-localization',
    'expo-sqlite',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 160,
        backgroundColor: PAGE_COLORS.light,
        dark: { image: './assets/splash-dark.png', backgroundColor: PAGE_COLORS.dark },
      },
    ],
    ['expo-audio', { enableBackgroundPlayback: true, microphonePermission: MICROPHONE_REASON }],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_REASON,
        microphonePermission: MICROPHONE_REASON,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Lovage opens the photos that you choose of your meals and of menus.',
        cameraPermission: CAMERA_REASON,
        microphonePermission: MICROPHONE_REASON,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Lovage uses your location to find the nearest toilets.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-speech-recognition',
      {
        microphonePermission: MICROPHONE_REASON,
        speechRecognitionPermission: 'Lovage turns what you say into a draft for you to confirm.',
      },
    ],
    [
      'expo-build-properties',
      // Notifee ships its Android library inside its package and has no config plugin.
      { android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] } },
    ],
  ],
};
