// Crashlytics has no SDK for the web.

export const setCrashUser = async (): Promise<void> => undefined;
export const reportCrash = async (): Promise<void> => undefined;
