import type { AcceptedInvite } from '@card-show/core';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyView, Notice, QueryView } from '../../../components/ui';
import { useAttendance, useOnline } from '../../../hooks/session';
import { useJoinShow } from '../../../hooks/shows';
import { useTask } from '../../../hooks/useTask';
import { goTo } from '../../../lib/navigate';
import { isFinal, toProblem } from '../../../lib/problem';
import { useAcceptStaffInviteMutation } from '../../../store/endpoints/staff';
import { LeavesOtherShow } from '../../shared/shows/LeavesOtherShow';

/** Opening an invitation accepts it. */
export function AcceptInvite({ token }: { token: string }): ReactElement {
  const { t } = useTranslation('staff', { keyPrefix: 'accept' });
  const [accept, { data, error }] = useAcceptStaffInviteMutation();
  useEffect(() => void accept({ body: { token } }), [accept, token]);
  if (error && isFinal(toProblem(error))) {
    return (
      <EmptyView icon="people-outline" title={t('failed')} hint={toProblem(error).message}>
        <Button label={t('home')} onPress={() => goTo({ screen: 'ForYou' })} />
      </EmptyView>
    );
  }
  return (
    <QueryView query={{ currentData: data, error, refetch: () => accept({ body: { token } }) }}>
      {(accepted) => <EnterTable {...accepted} />}
    </QueryView>
  );
}

/** Walks in by itself, unless that would take the person out of another show. */
function EnterTable({ showId, showCode, showName, businessName }: AcceptedInvite): ReactElement {
  const { t } = useTranslation('staff', { keyPrefix: 'accept' });
  const online = useOnline();
  const isElsewhere = (useAttendance()?.show.id ?? showId) !== showId;
  const joinShow = useJoinShow();
  const { run, busy, problem } = useTask(
    () => joinShow({ code: showCode, role: 'vendor' }).then(() => goTo({ screen: 'Vendor' })),
    { inline: true },
  );
  const walkIn = useEffectEvent(() => isElsewhere || run());
  useEffect(() => void (online && walkIn()), [online]);
  return (
    <>
      <EmptyView icon="people-outline" title={t('joined', { businessName })} hint={showName} />
      <LeavesOtherShow showId={showId} />
      <Notice message={problem?.message} />
      <Button label={t('enter')} busy={busy} disabled={!online} onPress={run} />
    </>
  );
}
