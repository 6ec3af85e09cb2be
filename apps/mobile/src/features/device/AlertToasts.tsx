import { showToast } from '../../components/ui';
import { useAppDispatch, useAppSelector, useOnAction } from '../../hooks/store';
import { goTo, isOpen } from '../../lib/navigate';
import { alertReceived, alertsRead, selectSilencedKinds } from '../../store/alerts';

/** Shows an alert that arrives while the app is open. */
export function AlertToasts(): null {
  const dispatch = useAppDispatch();
  const silenced = useAppSelector(selectSilencedKinds);
  useOnAction(alertReceived, ({ payload: { id, kind, title, body, quiet, evident, destination } }) => {
    if (quiet || silenced.includes(kind)) return;
    if (evident && destination && isOpen(destination)) return;
    showToast(title, {
      detail: body,
      icon: 'notifications-outline',
      onPress:
        destination &&
        (() => {
          dispatch(alertsRead({ id }));
          goTo(destination);
        }),
    });
  });
  return null;
}
