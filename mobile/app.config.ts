import type { ExpoConfig } from 'expo/config';

const API_URL = process.env.API_URL || 'http://localhost:4000';
const APP_ID = process.env.APP_ID || 'org.example.homenursing';
const ANDROID_MAP_KEY = process.env.ANDROID_MAP_KEY;

const REASONS = {
  location: 'Your position finds orders near you, confirms your arrival and records your route during a visit.',
  camera: 'The camera takes photos for visit records, chats and your profile.',
  photos: 'Photos that you choose are added to visit records, chats or your profile.',
  microphone: 'The microphone is used for voice calls with patients.',
  // The App Store refuses expo-location without this line, though the app never asks.
  motion: 'This app does not read your motion or fitness activity.',
};

const IMAGES = './assets/images';
const INDIGO = '#2E3191';
const CANVAS = '#F6F7FB';

const CHINESE_NAME = '上门护理';
const CHINESE_LOCATION_REASON = '您的位置用于查找附近订单、确认到达，并在上门服务期间记录路线。';

const config: ExpoConfig = {
  name: 'Home Nursing',
  slug: 'home-nursing',
  scheme: 'homenursing',
  version: '0.2.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: `${IMAGES}/icon.png`,
  ios: {
    bundleIdentifier: APP_ID,
    // A call goes on when the screen locks.
    infoPlist: { UIBackgroundModes: ['audio'], CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: `${IMAGES}/adaptive-icon.png`,
      monochromeImage: `${IMAGES}/adaptive-icon.png`,
      backgroundColor: INDIGO,
    },
    allowBackup: false,
    // The task manager's persisted jobs, which deliver positions, need the boot permission.
    permissions: ['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: ['SYSTEM_ALERT_WINDOW', 'BLUETOOTH'].map((name) => `android.permission.${name}`),
  },
  locales: {
    'zh-Hans': {
      ios: {
        CFBundleDisplayName: CHINESE_NAME,
        NSLocationWhenInUseUsageDescription: CHINESE_LOCATION_REASON,
        NSLocationAlwaysAndWhenInUseUsageDescription: CHINESE_LOCATION_REASON,
        NSCameraUsageDescription: '相机用于拍摄服务记录、聊天和个人资料的照片。',
        NSPhotoLibraryUsageDescription: '您选择的照片会添加到服务记录、聊天或个人资料中。',
        NSMicrophoneUsageDescription: '麦克风用于与患者语音通话。',
      },
      android: { app_name: CHINESE_NAME },
    },
  },
  plugins: [
    // First in the list, so that it runs last.
    './plugins/withoutUnusedAccess',
    ['expo-router', { sitemap: false }],
    'expo-localization',
    ['expo-splash-screen', { image: `${IMAGES}/rounded-icon.png`, imageWidth: 112, backgroundColor: CANVAS }],
    ['expo-notifications', { icon: `${IMAGES}/notification-icon.png`, color: INDIGO }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-sqlite', { useSQLCipher: true }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: REASONS.location,
        locationAlwaysAndWhenInUsePermission: REASONS.location,
        locationAlwaysPermission: REASONS.location,
        motionUsagePermission: REASONS.motion,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    // `microphonePermission: false` here would block calls too.
    [
      'expo-image-picker',
      { cameraPermission: REASONS.camera, photosPermission: REASONS.photos, microphonePermission: REASONS.microphone },
    ],
    [
      '@config-plugins/react-native-webrtc',
      { cameraPermission: REASONS.camera, microphonePermission: REASONS.microphone },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: ANDROID_MAP_KEY }],
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    './plugins/withoutBackups',
  ],
  extra: { apiUrl: API_URL, hasAndroidMapKey: Boolean(ANDROID_MAP_KEY) },
  web: { output: 'single', favicon: `${IMAGES}/rounded-icon.png`, themeColor: CANVAS },
};
export default config;
