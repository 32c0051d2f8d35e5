import type { ExpoConfig } from 'expo/config';

const PAGE_COLOUR = '#0D0D0D';

const config: ExpoConfig = {
  name: 'Home Workout Meal Plan',
  slug: 'home-workout-meal-plan',
  scheme: 'homeworkoutmealplan',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: PAGE_COLOUR,
  icon: './assets/icon.png',
  android: {
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: PAGE_COLOUR },
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    'expo-router',
    'expo-video',
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { microphonePermission: false, cameraPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 200, backgroundColor: PAGE_COLOUR },
    ],
  ],
  experiments: { reactCompiler: true },
};

export default config;
