import { reportRoutes, type VendorDay as Day } from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ChoiceRow, Divider, ItemRow, Panel, QueryView, Stack, Text } from '../../../components/ui';
import { useAppDispatch } from '../../../hooks/store';
import { useTask } from '../../../hooks/useTask';
import { formatCount, formatDay, formatMoney } from '../../../lib/format';
import { saveFile } from '../../../services/files/saveFile';
import { useLackedQuery, useVendorDayQuery } from '../../../store/endpoints/reports';
import { fetchCsv } from '../../../store/server';
import { RateBuyersButton } from '../../shared/deals/RateBuyersButton';
import { AskedCards } from '../../shared/reports/AskedCards';
import { AsOf } from '../../shared/reports/AsOf';
import { Counts } from '../../shared/reports/Counts';

const CHANNELS = [
  { channel: 'app', icon: 'radio-outline' },
  { channel: 'walkUp', icon: 'walk-outline' },
] as const;
const COUNTS = ['pingsAnswered', 'offers', 'xp'] as const;

const nameOfDate = (date: string): string => formatDay(date, 'UTC');

/** A vendor's results at one show, a day at a time. */
export function VendorDay({ showId }: { showId: string }): ReactElement {
  const { t } = useTranslation('reports');
  const [date, setDate] = useState<string>();
  const query = useVendorDayQuery({ params: { id: showId }, query: { date } });
  const dates = query.data?.dates ?? [];
  const options = dates.map((value) => ({ value, label: nameOfDate(value) }));
  return (
    <>
      {dates.length > 1 && (
        <ChoiceRow
          scroll
          hideLabel
          label={t('day.date')}
          options={options}
          value={date ?? query.data?.date}
          onChange={setDate}
        />
      )}
      <QueryView query={query}>{(day) => <Figures day={day} />}</QueryView>
      <RateBuyersButton />
      {dates[0] && <SalesExport showId={showId} date={dates[0]} />}
      <Lacked showId={showId} />
    </>
  );
}

function Figures({ day }: { day: Day }): ReactElement {
  const { t } = useTranslation('reports', { keyPrefix: 'day' });
  const { takings, cardsSold } = day;
  return (
    <Panel testID="vendor-day">
      <Stack accessible gap="xs">
        <Text size="detail" tone="soft">
          {t('takings', { day: nameOfDate(day.date) })}
        </Text>
        <Text size="headline">{formatMoney(takings.total, takings.currency)}</Text>
        {takings.unpriced > 0 && (
          <Text size="detail" tone="caution">
            {t('unpriced', { count: takings.unpriced })}
          </Text>
        )}
      </Stack>
      <Stack style={{ gap: 0 }}>
        {CHANNELS.map(({ channel, icon }) => (
          <ItemRow
            key={channel}
            icon={icon}
            title={t(channel)}
            detail={t('cards', { count: cardsSold[channel], number: formatCount(cardsSold[channel]) })}
            trailing={<Text medium>{formatMoney(takings[channel], takings.currency)}</Text>}
          />
        ))}
      </Stack>
      <Divider />
      <Counts figures={COUNTS.map((count) => ({ label: t(count), value: formatCount(day[count]) }))} />
    </Panel>
  );
}

function SalesExport({ showId, date }: { showId: string; date: string }): ReactElement {
  const { t } = useTranslation('reports', { keyPrefix: 'day' });
  const dispatch = useAppDispatch();
  const { run, busy } = useTask(async () =>
    saveFile(
      t('exportFile', { date }),
      'csv',
      await dispatch(fetchCsv(reportRoutes.sales, { params: { id: showId } })),
    ),
  );
  return <Button kind="secondary" icon="download-outline" label={t('export')} busy={busy} onPress={run} />;
}

function Lacked({ showId }: { showId: string }): ReactElement {
  const { t } = useTranslation('reports', { keyPrefix: 'lacked' });
  const query = useLackedQuery({ params: { id: showId } }, { refetchOnMountOrArgChange: true });
  return (
    <QueryView query={query}>
      {({ cards, asOf }) => (
        <Panel testID="lacked" title={t('title')}>
          <AskedCards cards={cards} none={t('none')} />
          <AsOf time={asOf} query={query} />
        </Panel>
      )}
    </QueryView>
  );
}
