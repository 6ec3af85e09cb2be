/** Keeps the app, its timers and its connection running on a locked phone, under a notification that says so. */
export interface ForegroundService {
  /** Does nothing if it is running. Android allows a start only while the app is in front. */
  start(): Promise<void>;
  stop(): void;
}
