import type { ShowReport } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Columns, Panel, QueryView, Scroll, Text } from '../../../components/ui';
import { formatCount } from '../../../lib/format';
import { useShowReportQuery } from '../../../store/endpoints/reports';
import { useOwnShowQuery } from '../../../store/endpoints/shows';
import { AskedCards } from '../../shared/reports/AskedCards';
import { AsOf } from '../../shared/reports/AsOf';
import { Counts } from '../../shared/reports/Counts';
import { PingPlot } from './PingPlot';

const COUNTS = ['collectors', 'vendors', 'pings', 'answered', 'deals', 'sales'] as const;

const percent = new Intl.NumberFormat(undefined, { style: 'percent' });

function figureOf(report: ShowReport, count: (typeof COUNTS)[number]): string {
  if (count !== 'answered') return formatCount(report[count]);
  return report.pings > 0 ? percent.format(report.answered / report.pings) : '–';
}

export function ReportTab({ showId }: { showId: string }): ReactElement {
  const { t } = useTranslation('reports', { keyPrefix: 'show' });
  const params = { id: showId };
  const timeZone = useOwnShowQuery({ params }).currentData?.timeZone;
  const query = useShowReportQuery({ params }, { refetchOnMountOrArgChange: true });
  return (
    <Scroll>
      <QueryView query={query}>
        {(report) => (
          <Columns
            first={
              <>
                <Panel testID="report">
                  <Counts figures={COUNTS.map((count) => ({ label: t(count), value: figureOf(report, count) }))} />
                  <Text size="fine" tone="soft">
                    {t('explained', { walkUps: formatCount(report.walkUpSales) })}
                  </Text>
                  <AsOf time={report.asOf} query={query} />
                </Panel>
                <Panel title={t('byHour')}>
                  {timeZone && <PingPlot hours={report.pingsByHour} timeZone={timeZone} />}
                  <Text size="fine" tone="soft">
                    {t(report.pings > 0 ? 'byHourHint' : 'noPings')}
                  </Text>
                </Panel>
              </>
            }
            second={
              <Panel title={t('mostAsked')}>
                <AskedCards cards={report.mostAsked} none={t('noPings')} />
              </Panel>
            }
          />
        )}
      </QueryView>
    </Scroll>
  );
}
