import type { ForegroundService } from './types';

/** Only Android lets an app keep running. */
export const foregroundService: ForegroundService | null = null;
