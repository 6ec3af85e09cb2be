// A phone has every screen in its bundle. A browser fetches these when they are first needed.
export * as inner from './innerScreens';

export const useInnerScreensReady = (): void => undefined;
