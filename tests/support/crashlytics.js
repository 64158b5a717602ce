import { TurboModuleRegistry } from 'react-native';

export const CRASHLYTICS_MODULE = 'NativeRNFBTurboCrashlytics';

/** Links a stand-in for React Native Firebase's native module. Reports wait in `unsent`, as they do on a device. */
export function linkCrashlytics({ unsent = [], hasCrashed = false } = {}) {
  const device = { unsent, sent: [], hasCrashed, isCollecting: false };
  const module = {
    checkForUnsentReports: async () => device.unsent.length > 0,
    didCrashOnPreviousExecution: async () => device.hasCrashed,
    sendUnsentReports: () => void device.sent.push(...device.unsent.splice(0)),
    deleteUnsentReports: async () => void device.unsent.splice(0),
    setCrashlyticsCollectionEnabled: async (isOn) => void (device.isCollecting = isOn),
    recordErrorPromise: async (report) => void (device.isCollecting && device.unsent.push(report)),
  };
  const { get } = TurboModuleRegistry;
  jest
    .spyOn(TurboModuleRegistry, 'get')
    .mockImplementation((name) => (name === CRASHLYTICS_MODULE ? module : get(name)));
  return { device, module };
}
