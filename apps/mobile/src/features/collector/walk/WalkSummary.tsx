import { cardsToFind, type Stop, type Want } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, NavyHeader, Page, Panel } from '../../../components/ui';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { goTo } from '../../../lib/navigate';
import { selectCurrency } from '../../../store/pings/sentSelectors';
import { selectWalk, walkEnded, type WalkLine } from '../../../store/walk/slice';
import { DealsRow } from '../../shared/deals/DealsRow';
import { WantListRow } from '../wants/WantListRow';
import { SetOffButton } from './SetOffButton';
import { cardsLine, totalLine } from './words';

/** After the last stop. An offer that comes meanwhile gives another. */
export function WalkSummary({ wants, ahead }: { wants: Want[]; ahead: Stop<WalkLine>[] }): ReactElement {
  const { t } = useTranslation('walk');
  const dispatch = useAppDispatch();
  const currency = useAppSelector(selectCurrency);
  const visited = useAppSelector(selectWalk).past.filter(({ got }) => got);
  const got = visited.flatMap((stop) => stop.got ?? []);

  function finish(): void {
    goTo({ screen: 'ForYou' });
    dispatch(walkEnded());
  }

  const header = (
    <NavyHeader
      back
      kicker={t('title')}
      headline={got.length > 0 ? t('done.headline', { cards: cardsLine(got) }) : t('done.nothing')}
      figures={[
        { label: t('done.tables', { count: visited.length }), value: visited.length },
        { label: t('done.total'), value: totalLine(got, currency) },
        { label: t('done.left'), value: cardsToFind(wants) },
      ]}
    />
  );
  const footer = (
    <>
      <SetOffButton ahead={ahead} />
      <Button kind={ahead.length > 0 ? 'secondary' : 'primary'} label={t('done.finish')} onPress={finish} />
    </>
  );
  return (
    <Page header={header} footer={footer}>
      <Panel rows>
        <DealsRow />
      </Panel>
      <WantListRow />
    </Page>
  );
}
