import { isOpenTo, type ListedShow } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '../../../components/ui';
import { useAttendance } from '../../../hooks/session';
import { useShowClock, useJoinShow } from '../../../hooks/shows';
import { useTask } from '../../../hooks/useTask';
import { formatDayAndTime } from '../../../lib/format';
import { goTo } from '../../../lib/navigate';

export function JoinAsCollector({ show }: { show: ListedShow }): ReactElement {
  const { t } = useTranslation('shows');
  const attendance = useAttendance();
  const now = useShowClock();
  const joinShow = useJoinShow();
  const { run, busy, problem } = useTask(
    async () => {
      await joinShow({ code: show.code, role: 'collector' });
      goTo({ screen: 'ForYou' });
    },
    { inline: true },
  );

  if (attendance?.show.id === show.id && attendance.roles.includes('collector')) {
    return <Button icon="search" label={t('lobby.search')} onPress={() => goTo({ screen: 'Search' })} />;
  }
  if (!isOpenTo('collector', show, now)) {
    return (
      <Notice tone="accent" message={t('joining.opens', { time: formatDayAndTime(show.startsAt, show.timeZone) })} />
    );
  }
  return (
    <>
      <Notice message={problem?.message} />
      <Button label={t('joinShow')} busy={busy} onPress={run} />
    </>
  );
}
