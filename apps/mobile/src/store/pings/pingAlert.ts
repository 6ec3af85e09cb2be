import type { PushPayload } from '../../services/push/pushService';

/** Each ping has one place in the collector's inbox, which holds its latest news. */
export const pingAlertId = (pingId: string): string => `answers:${pingId}`;

export type AlertWords = Pick<PushPayload, 'title' | 'body' | 'evident' | 'quiet'>;

export const pingAlert = (pingId: string, words: AlertWords): PushPayload => ({
  id: pingAlertId(pingId),
  kind: 'answers',
  ...words,
  destination: { screen: 'PingStatus', params: { pingId } },
});
