import type { ListedShow } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemRow } from '../../../components/ui';
import { formatDayAndTime } from '../../../lib/format';
import { openingLine } from './showWords';

/** When and where, as rows for a Panel. */
export function ShowFacts({ show }: { show: ListedShow }): ReactElement {
  const { t } = useTranslation('shows', { keyPrefix: 'joining' });
  return (
    <>
      <ItemRow icon="calendar-outline" title={t('starts')} detail={formatDayAndTime(show.startsAt, show.timeZone)} />
      <ItemRow icon="flag-outline" title={t('ends')} detail={formatDayAndTime(show.endsAt, show.timeZone)} />
      {!!show.hours?.length && (
        <ItemRow
          icon="time-outline"
          title={t('hours')}
          detail={show.hours.map((day) => openingLine(day, show.timeZone)).join('\n')}
        />
      )}
      {!!show.venue && <ItemRow icon="business-outline" title={t('venue')} detail={show.venue} />}
      {!!show.address && <ItemRow icon="navigate-outline" title={t('address')} detail={show.address} />}
      {!!show.details && <ItemRow icon="information-circle-outline" title={t('details')} detail={show.details} />}
    </>
  );
}
