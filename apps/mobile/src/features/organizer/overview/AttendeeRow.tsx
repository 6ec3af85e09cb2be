import { taggedName, type Attendee } from '@card-show/core';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AskSheet, Button, ItemRow, showToast } from '../../../components/ui';
import { useMe } from '../../../hooks/session';
import { useTask } from '../../../hooks/useTask';
import { joinFacts } from '../../../lib/cardLabel';
import { useReadmitAttendeeMutation, useRemoveAttendeeMutation } from '../../../store/endpoints/shows';

interface Props {
  showId: string;
  attendee: Attendee;
  removed: boolean;
  readOnly: boolean;
}

export const AttendeeRow = memo(function AttendeeRow({ showId, attendee, removed, readOnly }: Props): ReactElement {
  const { t } = useTranslation('organizer', { keyPrefix: 'attendees' });
  const { userId, displayName, businessName, roles } = attendee;
  const name = taggedName(displayName, userId);
  const isMe = useMe().id === userId;
  const [asking, setAsking] = useState(false);
  const [remove] = useRemoveAttendeeMutation();
  const [readmit] = useReadmitAttendeeMutation();
  const params = { id: showId, userId };
  const allowBack = useTask(async () => {
    await readmit({ params }).unwrap();
    showToast(t('readmitted', { name }), { detail: t('readmittedHint') });
  });

  const verb = removed ? 'readmit' : 'remove';
  const button = (
    <Button
      kind="secondary"
      size="small"
      label={t(verb)}
      spoken={t(`${verb}Named`, { name })}
      busy={allowBack.busy}
      onPress={removed ? allowBack.run : () => setAsking(true)}
    />
  );
  return (
    <>
      <ItemRow
        testID="attendee"
        title={name}
        detail={joinFacts(...roles.map((role) => t(`roles.${role}`)), businessName)}
        trailing={!readOnly && !isMe && button}
      />
      <AskSheet
        visible={asking}
        title={t('removeTitle', { name })}
        body={t('removeBody')}
        confirmLabel={t('remove')}
        onConfirm={() => remove({ params }).unwrap()}
        onClose={() => setAsking(false)}
      />
    </>
  );
});
