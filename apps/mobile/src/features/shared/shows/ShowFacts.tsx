import type { Show } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemRow } from '../../../components/ui';
import { formatDayAndTime } from '../../../lib/format';

/** When and where, as rows for a Panel. */
export function ShowFacts({ show }: { show: Show }): ReactElement {
  const { t } = useTranslation('shows', { keyPrefix: 'joining' });
  return (
    <>
      <ItemRow icon="calendar-outline" title={t('starts')} detail={formatDayAndTime(show.startsAt, show.timeZone)} />
      <ItemRow icon="flag-outline" title={t('ends')} detail={formatDayAndTime(show.endsAt, show.timeZone)} />
      {!!show.venue && <ItemRow icon="business-outline" title={t('venue')} detail={show.venue} />}
    </>
  );
}
