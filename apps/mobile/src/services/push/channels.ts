// Android's notification channels. There the channel alone decides on banners and vibration.
import * as Notifications from 'expo-notifications';
import { AppState } from 'react-native';

import { i18n } from '../../lib/i18n';
import { alertKinds } from './pushService';
import type { SystemNotice } from './types';

const CHANNELS = [...alertKinds, 'arrivals', 'whileOpen'] as const;
type Channel = (typeof CHANNELS)[number];

/** A channel is fixed once made, so new settings need a new id. 0.1.0 used the bare names. */
const idOf = (channel: Channel): string => `${channel}-2`;

async function declare(channel: Channel): Promise<void> {
  const { HIGH, DEFAULT, LOW } = Notifications.AndroidImportance;
  await Notifications.deleteNotificationChannelAsync(channel);
  await Notifications.setNotificationChannelAsync(idOf(channel), {
    name: i18n.t(`device:channels.${channel}`),
    importance: channel === 'searches' ? LOW : channel === 'whileOpen' ? DEFAULT : HIGH,
    enableVibrate: channel !== 'searches',
  });
}

export const declareChannels = (): Promise<unknown> => Promise.all(CHANNELS.map(declare));

export function channelFor({ kind, notBefore }: SystemNotice): string {
  const wouldCoverApp = AppState.currentState === 'active' && !notBefore && kind !== 'searches';
  return idOf(wouldCoverApp ? 'whileOpen' : kind);
}
