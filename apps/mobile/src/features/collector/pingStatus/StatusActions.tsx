import { isLiveStatus } from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AskSheet, Button, Inline, Notice } from '../../../components/ui';
import { useOnline } from '../../../hooks/session';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { goBack } from '../../../lib/navigate';
import { sendDropped } from '../../../store/pings/unconfirmed';
import { isConfirmed, selectHasSetOut, type MyPing } from '../../../store/pings/sentSelectors';
import { closePing } from '../../../store/pings/thunks';
import { OpenLimitSheet } from '../composer/OpenLimitSheet';
import { useSendPing } from '../composer/useSendPing';
import { GotItButton } from '../../shared/pings/GotItButton';

/** What can be done with a ping whose fate is known. */
export function StatusActions({ ping }: { ping: MyPing }): ReactElement {
  return isConfirmed(ping) && isLiveStatus(ping.status) ? <Finish pingId={ping.id} /> : <SendAgain ping={ping} />;
}

function Finish({ pingId }: { pingId: string }): ReactElement {
  const { t } = useTranslation('pings');
  const dispatch = useAppDispatch();
  const offline = !useOnline();
  const setOut = useAppSelector((state) => selectHasSetOut(state, pingId));
  const [asking, setAsking] = useState(false);
  const close = (): Promise<void> => dispatch(closePing(pingId));
  return (
    <Inline>
      <Button grow kind="secondary" label={t('status.close')} disabled={offline} onPress={() => setAsking(true)} />
      {setOut && <GotItButton grow icon="checkmark" pingId={pingId} />}
      <AskSheet
        visible={asking}
        title={t('status.closeTitle')}
        body={t('status.closeBody')}
        confirmLabel={t('status.close')}
        cancelLabel={t('status.keepOpen')}
        onConfirm={close}
        onClose={() => setAsking(false)}
      />
    </Inline>
  );
}

function SendAgain({ ping }: { ping: MyPing }): ReactElement {
  const { t } = useTranslation('pings');
  const dispatch = useAppDispatch();
  const online = useOnline();
  const forget = (): unknown => dispatch(sendDropped(ping.id));
  const sender = useSendPing(ping.showId, forget);
  const worthIt = !isConfirmed(ping) || (ping.status === 'expired' && ping.responses.length === 0);

  function discard(): void {
    goBack();
    forget();
  }

  return (
    <>
      <Notice message={sender.problem?.message} />
      <Inline>
        {!isConfirmed(ping) && <Button grow kind="secondary" label={t('status.discard')} onPress={discard} />}
        <Button
          grow
          kind={worthIt ? 'primary' : 'secondary'}
          icon="refresh"
          label={t('status.sendAgain')}
          busy={sender.busy}
          disabled={!online}
          onPress={() => sender.send(ping)}
        />
      </Inline>
      <OpenLimitSheet sender={sender} />
    </>
  );
}
