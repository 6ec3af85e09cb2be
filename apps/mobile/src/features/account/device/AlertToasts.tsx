import { useStore } from 'react-redux';

import { showToast } from '../../../components/ui';
import { useOnAction } from '../../../hooks/store';
import { goTo, isOpen } from '../../../lib/navigate';
import { alertReceived, alertsRead, selectInterrupts } from '../../../store/alerts';
import type { RootState } from '../../../store/types';

/** Shows an alert that arrives while the app is open. */
export function AlertToasts(): null {
  const store = useStore<RootState>();
  useOnAction(alertReceived, ({ payload }) => {
    if (!selectInterrupts(store.getState(), payload)) return;
    const { id, title, body, evident, destination } = payload;
    if (evident && destination && isOpen(destination)) return;
    showToast(title, {
      detail: body,
      icon: 'notifications-outline',
      onPress:
        destination &&
        (() => {
          store.dispatch(alertsRead({ id }));
          goTo(destination);
        }),
    });
  });
  return null;
}
