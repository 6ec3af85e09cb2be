import type * as Crashlytics from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';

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
