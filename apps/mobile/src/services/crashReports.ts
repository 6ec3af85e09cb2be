import type * as Crashlytics from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';

import { toProblem } from '../lib/problem';

/** Runs only in a build that has Firebase, because importing it without its native module throws. */
async function withCrashlytics(work: (sdk: typeof Crashlytics) => unknown): Promise<void> {
  if (Constants.expoConfig?.extra?.crashReports) await work(await import('@react-native-firebase/crashlytics'));
}

/** The id is all that a report says of the person. The first call also starts the SDK's own catching of errors. */
export const setCrashUser = (userId: string | undefined): Promise<void> =>
  withCrashlytics((sdk) => sdk.setUserId(sdk.getCrashlytics(), userId ?? ''));

/** The SDK keeps a report on the device until it can be sent. */
export const reportCrash = (error: Error): Promise<void> =>
  withCrashlytics((sdk) => sdk.recordError(sdk.getCrashlytics(), error));

interface Hermes {
  enablePromiseRejectionTracker(options: { allRejections: true; onUnhandled(id: number, reason: unknown): void }): void;
}

/** The SDK tracks only the `promise` package's rejections. React Native tracks Hermes's only in development. */
export function reportUnhandledRejections(): void {
  if (__DEV__) return;
  (globalThis as { HermesInternal?: Hermes }).HermesInternal?.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled(_id, reason) {
      // What is not an Error may hold what someone typed, so only its kind is told.
      const { code, kind } = toProblem(reason);
      const error = reason instanceof Error ? reason : new Error(`Unhandled rejection: ${code ?? kind}`);
      // A report that fails must not come back here.
      reportCrash(error).catch(() => undefined);
    },
  });
}
