import type { StaffMember } from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AskSheet, Button, ItemRow } from '../../../components/ui';
import { useMe } from '../../../hooks/session';
import { useRemoveStaffMutation } from '../../../store/endpoints/staff';

/** One of a table's staff. */
export function StaffRow({
  showId,
  member,
  removable,
}: {
  showId: string;
  member: StaffMember;
  removable: boolean;
}): ReactElement {
  const { t } = useTranslation('staff');
  const { id, displayName: name, present } = member;
  return (
    <ItemRow
      testID="staff-member"
      icon="person-outline"
      title={useMe().id === id ? t('you', { name }) : name}
      detail={t(present ? 'present' : 'absent')}
      trailing={removable && <RemoveStaffButton showId={showId} person={member} />}
    />
  );
}

/** For oneself, it is Step down. */
export function RemoveStaffButton({
  showId,
  person,
}: {
  showId: string;
  person: Omit<StaffMember, 'present'>;
}): ReactElement {
  const { t } = useTranslation('staff');
  const { id: userId, displayName: name } = person;
  const [asking, setAsking] = useState(false);
  const [remove] = useRemoveStaffMutation();
  const verb = useMe().id === userId ? 'stepDown' : 'remove';
  return (
    <>
      <Button
        kind="quiet"
        size="small"
        label={t(verb)}
        spoken={t(`${verb}Named`, { name })}
        onPress={() => setAsking(true)}
      />
      <AskSheet
        visible={asking}
        title={t(`${verb}Title`, { name })}
        body={t(`${verb}Body`)}
        confirmLabel={t(verb)}
        onConfirm={() => remove({ params: { id: showId, userId } }).unwrap()}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
