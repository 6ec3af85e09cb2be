import { STAFF_RULES, type Team } from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemRow, Panel } from '../../../components/ui';
import { useIsStaff, useMe } from '../../../hooks/session';
import { StaffRow } from '../../shared/staff/StaffRow';
import { InviteSheet } from './InviteSheet';

export function TeamPanel({ showId, team }: { showId: string; team: Team | undefined }): ReactElement {
  const { t } = useTranslation('staff');
  const me = useMe();
  const isStaff = useIsStaff();
  const [inviting, setInviting] = useState(false);
  const staff = team?.staff ?? [];
  const max = STAFF_RULES.maxAtTable;
  const isFull = staff.length >= max;
  return (
    <>
      <Panel rows title={staff.length > 0 ? t('title') : undefined}>
        {isStaff && team && <ItemRow icon="storefront-outline" title={team.vendor.displayName} detail={t('vendor')} />}
        {staff.map((member) => (
          <StaffRow key={member.id} showId={showId} member={member} removable={!isStaff || member.id === me.id} />
        ))}
        {!isStaff && (
          <ItemRow
            icon="person-add-outline"
            title={t('invite.open')}
            detail={t(isFull ? 'invite.full' : 'invite.hint', { max })}
            onPress={isFull ? undefined : () => setInviting(true)}
          />
        )}
      </Panel>
      {inviting && <InviteSheet showId={showId} staff={staff} onClose={() => setInviting(false)} />}
    </>
  );
}
