import Constants from 'expo-constants';

const DEFAULT_PORT = 3000;

const devHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';

/** From the environment of the build, or else the machine that runs the development server. */
export const SERVER_URL: string = (process.env.EXPO_PUBLIC_SERVER_URL ?? `http://${devHost}:${DEFAULT_PORT}`).replace(
  /\/+$/,
  '',
);
