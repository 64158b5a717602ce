import { TurboModuleRegistry } from 'react-native';

import { createDeviceStorage } from '../store/persistence/device-storage';
import { scrubError, traceOf } from './scrub-error.js';

const AGREED_KEY = 'crashReport';

const noteAgreement = (text) => createDeviceStorage().update([], () => [[AGREED_KEY, text]]);

// React Native Firebase's native module, or null in a build without it. Its JavaScript wrapper is never loaded: that
// installs handlers which record whole messages, and its sendUnsentReports does nothing while collection is off.
const getCrashlytics = () => TurboModuleRegistry.get('NativeRNFBTurboCrashlytics');

export const canReportCrashes = () => Boolean(getCrashlytics());

/** What may be thrown on to the system. A fatal error becomes a native crash, whose text Crashlytics keeps. */
export const reportable = (error) => (canReportCrashes() && !__DEV__ ? scrubError(error) : error);

/** Call once, before the first screen. */
export function scrubUncaughtErrors() {
  const { ErrorUtils } = globalThis;
  const handleAsBefore = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => handleAsBefore(reportable(error), isFatal));
}

/** Call at launch. Sends what the writer has already agreed to, and resolves to whether a crash needs their answer. */
export async function checkForCrash() {
  const crashlytics = getCrashlytics();
  if (!crashlytics) return false;
  // In case the app was killed in the middle of reportError.
  await crashlytics.setCrashlyticsCollectionEnabled(false);
  const [hasAgreed] = await createDeviceStorage().read([AGREED_KEY]);
  if (hasAgreed) await noteAgreement(null);

  if (!(await crashlytics.checkForUnsentReports())) return false;
  if (!hasAgreed || (await crashlytics.didCrashOnPreviousExecution())) return true;
  crashlytics.sendUnsentReports();
  return false;
}

export async function answerCrash(shouldSend) {
  const crashlytics = getCrashlytics();
  await (shouldSend ? crashlytics.sendUnsentReports() : crashlytics.deleteUnsentReports());
}

/** Reports an error that the app survived, once the writer has agreed. Crashlytics can send it at the next launch. */
export async function reportError(error) {
  const crashlytics = getCrashlytics();
  const { name, frames } = traceOf(error);
  const report = {
    message: name,
    isUnhandledRejection: false,
    frames: frames.map(({ fn, file, line, column }) => ({ fn, file, line, col: column, src: file })),
  };
  // The module records only while its own switch is on. Firebase reads that switch at launch, so nothing else is sent.
  try {
    await crashlytics.setCrashlyticsCollectionEnabled(true);
    await crashlytics.recordErrorPromise(report);
  } finally {
    await crashlytics.setCrashlyticsCollectionEnabled(false);
  }
  await noteAgreement('agreed');
}
