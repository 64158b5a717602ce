import { findFirebaseFiles } from './scripts/config/firebase-files.cjs';

const unlinked = { platforms: { ios: null, android: null } };

// Leaving out Firebase's config plugins is not enough: its native code would still be linked.
export default {
  dependencies: findFirebaseFiles()
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
