import { Platform } from 'react-native';

import { i18n } from '../../lib/i18n';
import { goTo } from '../../lib/navigate';
import { tray } from '../../services/push/notifier';
import type { NoticeResponse } from '../../services/push/types';
import { signedOut } from '../../store/actions';
import { alertReceived, alertsRead, notify, selectInterrupts } from '../../store/alerts';
import { selectBadgeCount } from '../../store/badges';
import type { StartedStore } from '../../store/createStore';
import { askForNotifications, selectDevice } from '../../store/device';
import { isUnanswered, selectIncomingPings } from '../../store/pings/incomingSelectors';
import { selectMe, selectShowId } from '../../store/session/slice';
import { answerFromOutside } from './answerFromOutside';
import { follow } from './follow';

async function respond(app: StartedStore, { id, action, destination, pingId }: NoticeResponse): Promise<void> {
  await app.restored;
  app.store.dispatch(alertsRead({ id }));
  // On iOS the buttons open the app too.
  if (destination && (action === 'open' || Platform.OS === 'ios')) goTo(destination);
  if (action === 'open' || !pingId) return;
  // Android leaves a notification up after one of its buttons is pressed.
  await tray.withdraw(id);
  const failure = await answerFromOutside(app, pingId, action);
  if (!failure) return;
  app.store.dispatch(
    notify({
      id: `unsent:${pingId}`,
      kind: 'pings',
      title: i18n.t('device:answerFailed'),
      body: failure,
      destination,
    }),
  );
}

/** Takes down notifications whose buttons would answer a ping that is over or already answered. */
function withdrawWhenAnswered(app: StartedStore): void {
  const pingIds = new Map<string, string | undefined>();
  app.listen({ actionCreator: alertReceived, effect: ({ payload }) => void pingIds.set(payload.id, payload.pingId) });
  follow(app, selectIncomingPings, (pings) => {
    for (const [id, pingId] of pingIds) {
      if (pings.some((ping) => ping.id === pingId && isUnanswered(ping))) continue;
      pingIds.delete(id);
      if (pingId) void tray.withdraw(id);
    }
  });
}

/** Turns the PushService's alerts into the system's notifications, and their taps back into actions. */
export function connectNotifications(app: StartedStore): void {
  const { listen } = app;
  tray.start((response) => respond(app, response));
  follow(app, selectBadgeCount, tray.setBadge);
  withdrawWhenAnswered(app);

  listen({
    actionCreator: alertReceived,
    async effect({ payload }, { getState }) {
      if (!selectInterrupts(getState(), payload)) return;
      await Promise.all([tray.show(payload), selectDevice(getState()).inFront && tray.buzz()]);
    },
  });

  listen({ actionCreator: signedOut, effect: tray.withdrawAll });

  // Joining a show is when alerts start to matter. A browser asks only from a button, in Settings.
  listen({
    predicate: (_action, now, before) =>
      Platform.OS !== 'web' && !!selectMe(before) && !selectShowId(before) && !!selectShowId(now),
    async effect(_action, { dispatch, getState }) {
      if (selectDevice(getState()).permissions.notifications === 'unasked') await dispatch(askForNotifications());
    },
  });
}
