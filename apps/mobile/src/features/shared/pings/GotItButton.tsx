import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui';
import { useOnline } from '../../../hooks/session';
import { useAppDispatch } from '../../../hooks/store';
import { useTask } from '../../../hooks/useTask';
import { closePing } from '../../../store/pings/thunks';

interface Props extends Pick<ComponentProps<typeof Button>, 'kind' | 'size' | 'icon' | 'grow' | 'style'> {
  pingId: string;
  /** Left out, it is the last vendor that the collector set out for. */
  vendorId?: string;
  onClosed?: () => void;
}

/** Closes a ping without a question, since the collector has the card in hand. */
export function GotItButton({ pingId, vendorId, onClosed, ...look }: Props): ReactElement {
  const { t } = useTranslation('pings');
  const dispatch = useAppDispatch();
  const offline = !useOnline();
  const { run, busy } = useTask(async () => {
    await dispatch(closePing(pingId, { gotIt: true, vendorId }));
    onClosed?.();
  });
  return <Button {...look} label={t('status.gotIt')} busy={busy} disabled={offline} onPress={run} />;
}
