import { findFirebaseFiles } from './scripts/config/firebase-files.cjs';
import { requirePublisher } from './scripts/config/require-publisher.cjs';

// Firebase needs frameworks, and its Swift packages refuse static ones, so it comes through CocoaPods.
const FIREBASE_PODS = { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] };

const withCrashReports = (config, files) => ({
  ...config,
  ios: { ...config.ios, googleServicesFile: files.ios },
  android: { ...config.android, googleServicesFile: files.android },
  // Later plugins run first, and Firebase's must: it finds its place by a line that scene support removes.
  plugins: [
    ...config.plugins,
    ['@react-native-firebase/app', { ios: { disableSPM: true } }],
    '@react-native-firebase/crashlytics',
  ],
});

/** Adds to app.json the parts that differ between builds: the stores' billing and crash reports. */
export default function configure({ config }) {
  const sellsPro = process.env.EXPO_PUBLIC_STORE === 'native';
  // EAS names its profile. A release made without EAS shows itself when it is bundled.
  const isProduction =
    process.env.EAS_BUILD_PROFILE === 'production' || (sellsPro && process.env.NODE_ENV === 'production');
  if (isProduction) requirePublisher(process.env);

  const firebaseFiles = findFirebaseFiles();
  const plugins = [
    ...config.plugins,
    ['./scripts/config/with-store-billing.cjs', { isLinked: sellsPro }],
    // An app built with Xcode 27 does not launch without scenes.
    ['expo-build-properties', { ios: { enableSceneSupport: true, ...(firebaseFiles && FIREBASE_PODS) } }],
  ];
  return firebaseFiles ? withCrashReports({ ...config, plugins }, firebaseFiles) : { ...config, plugins };
}
