const { NEARLEND_URL, NEARLEND_PORT = '4000', ANDROID_MAPS_KEY } = process.env;

module.exports = {
  name: 'Nearlend',
  slug: 'nearlend',
  scheme: 'nearlend',
  version: require('./package.json').version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  backgroundColor: '#0a0a0a',
  ios: { bundleIdentifier: 'app.nearlend', supportsTablet: true },
  android: {
    package: 'app.nearlend',
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/icon.png',
      backgroundColor: '#4f46e5',
    },
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  experiments: { reactCompiler: true },
  plugins: [
    'expo-image',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        photosPermission:
          'Nearlend uses the photos that you choose for your items, profile, chats and claims.',
        cameraPermission:
          'Nearlend uses the camera when you take a photo to add.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Nearlend uses your position to show what is nearby.',
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: ANDROID_MAPS_KEY }],
  ],
  extra: {
    serverUrl: NEARLEND_URL,
    devServerPort: NEARLEND_PORT,
    hasAndroidMapsKey: Boolean(ANDROID_MAPS_KEY),
  },
};
