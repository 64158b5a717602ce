import { findFirebaseFiles } from './scripts/config/firebase-files.cjs';

const withCrashReports = (config, files) => ({
  ...config,
  ios: { ...config.ios, googleServicesFile: files.ios },
  android: { ...config.android, googleServicesFile: files.android },
  plugins: [
    ...config.plugins,
    // Firebase needs frameworks, and its Swift packages refuse static ones, so it comes through CocoaPods.
    ['@react-native-firebase/app', { ios: { disableSPM: true } }],
    '@react-native-firebase/crashlytics',
    ['expo-build-properties', { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } }],
  ],
});

/** Adds to app.json the two parts that only some builds have: the stores' billing and crash reports. */
export default function configure({ config }) {
  const billing = ['./scripts/config/with-store-billing.cjs', { isLinked: process.env.EXPO_PUBLIC_STORE === 'native' }];
  const withBilling = { ...config, plugins: [...config.plugins, billing] };
  const firebaseFiles = findFirebaseFiles();
  return firebaseFiles ? withCrashReports(withBilling, firebaseFiles) : withBilling;
}
