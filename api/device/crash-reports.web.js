// Crashlytics has no web half, so the web build reports nothing.
export const canReportCrashes = () => false;
export const reportable = (error) => error;
export const scrubUncaughtErrors = () => {};
export const checkForCrash = async () => false;
export const answerCrash = async () => {};
export const reportError = async () => {};
