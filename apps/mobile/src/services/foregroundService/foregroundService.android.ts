import BackgroundActions from 'react-native-background-actions';

import { i18n } from '../../lib/i18n';
import { colors } from '../../theme';
import type { ForegroundService } from './types';

let isWanted = false;
let endTask: (() => void) | undefined;

/** The service lasts as long as this. Calling the library's `stop` on one that is still starting would crash the app. */
const task = (): Promise<void> => new Promise((resolve) => (isWanted ? (endTask = resolve) : resolve()));

export const foregroundService: ForegroundService | null = {
  async start() {
    isWanted = true;
    if (endTask) return;
    await BackgroundActions.start(task, {
      taskName: 'pings',
      taskTitle: i18n.t('device:whileLocked.title'),
      taskDesc: i18n.t('device:whileLocked.body'),
      taskIcon: { type: 'drawable', name: 'notification_icon' },
      color: colors.accent,
      linkingURI: 'cardshow://vendor',
      // As in config/withForegroundService.js.
      foregroundServiceType: ['specialUse'],
    });
  },

  stop() {
    isWanted = false;
    endTask?.();
    endTask = undefined;
  },
};
