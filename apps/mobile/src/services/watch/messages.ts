import * as z from 'zod';

// The messages between the phone and the watch. A test holds targets/watch/Messages.swift to them.

/** Every message is a dictionary with this one key, holding JSON text: WatchConnectivity cannot carry a null. */
export const ENVELOPE_KEY = 'json';

export const watchAnswerSchema = z.enum(['have', 'not']);

const WatchPing = z.object({
  id: z.string(),
  title: z.string(),
  detail: z.string(),
  badge: z.string().nullish(),
  /** What Have will quote. */
  price: z.string().nullish(),
  /** The answer that the server holds. */
  answer: watchAnswerSchema.nullish(),
  /** Whether it taps the wrist when it first appears. */
  alerts: z.boolean(),
  /** Epoch milliseconds on the phone's clock. */
  expiresAt: z.number(),
});

const WatchSnapshot = z.object({ headline: z.string(), canAnswer: z.boolean(), pings: z.array(WatchPing) });

/** With neither field, it only asks for a fresh snapshot. */
const WatchRequest = z.object({ pingId: z.string().nullish(), answer: watchAnswerSchema.nullish() });

const WatchReply = z.object({ failure: z.string().nullish(), snapshot: WatchSnapshot });

export const watchMessages = { WatchPing, WatchSnapshot, WatchRequest, WatchReply };
export type WatchMessage<Name extends keyof typeof watchMessages> = z.infer<(typeof watchMessages)[Name]>;

export interface Watch {
  /** The watch gets the latest one, whenever it next can. */
  publish(snapshot: WatchMessage<'WatchSnapshot'>): void;
  onRequest(respond: (request: WatchMessage<'WatchRequest'>) => Promise<WatchMessage<'WatchReply'>>): void;
}
