import type { OwnEntry } from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AskSheet, Button, Notice, Sheet } from '../../../components/ui';
import { useCancelRequestMutation } from '../../../store/endpoints/roster';
import { ApprovalForm } from './ApprovalForm';

/** A request that the organizer has yet to answer. A listed vendor's business name is the organizer's to change. */
export function WaitingRequest({ entry, message }: { entry: OwnEntry; message: string }): ReactElement {
  const { t } = useTranslation('shows', { keyPrefix: 'entry' });
  const { showId, status, businessName } = entry;
  const [cancelRequest] = useCancelRequestMutation();
  const [sheet, setSheet] = useState<'rename' | 'cancel'>();
  const close = (): void => setSheet(undefined);
  return (
    <>
      <Notice tone="caution" message={message} />
      {status === 'pending' && <Button kind="secondary" label={t('rename')} onPress={() => setSheet('rename')} />}
      <Button kind="quiet" size="small" label={t('cancel')} onPress={() => setSheet('cancel')} />
      <Sheet visible={sheet === 'rename'} title={t('rename')} onClose={close}>
        <ApprovalForm showId={showId} businessName={businessName} onSent={close} />
      </Sheet>
      <AskSheet
        visible={sheet === 'cancel'}
        title={t('cancelTitle')}
        body={t('cancelBody')}
        confirmLabel={t('cancel')}
        cancelLabel={t('keepWaiting')}
        onConfirm={() => cancelRequest({ params: { id: showId } }).unwrap()}
        onClose={close}
      />
    </>
  );
}
