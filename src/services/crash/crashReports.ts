import type * as Crashlytics from '@react-native-firebase/crashlytics';
import { TurboModuleRegistry } from 'react-native';
import { withoutPersonalData } from './withoutPersonalData';

let record: ((error: Error) => void) | null = null;

/** Opening Crashlytics makes it catch crashes. Does nothing in a build without Firebase. */
export function startCrashReports(): void {
  // Metro treats a module that throws as it loads as a crash, so look for the native side first.
  if (!TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) return;
  try {
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    const sdk = require('@react-native-firebase/crashlytics') as typeof Crashlytics;
    const crashlytics = sdk.getCrashlytics();
    record = (error) => sdk.recordError(crashlytics, error);
  } catch {
    // Firebase is linked, but the build has no project settings.
    record = null;
  }
}

export function reportFailure(failure: unknown): void {
  record?.(withoutPersonalData(failure));
}
