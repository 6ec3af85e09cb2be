import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView, Button, NavyHeader, Notice, Page, QueryView } from '../components/ui';
import { BoothFinder } from '../features/vendor/tableLink/BoothFinder';
import { useAppSelector } from '../hooks/store';
import { joinFacts } from '../lib/cardLabel';
import { formatDay } from '../lib/format';
import { goTo } from '../lib/navigate';
import { toProblem } from '../lib/problem';
import type { ScreenProps } from '../lib/routes';
import { useOwnBoothQuery, useSharedTablesQuery } from '../store/endpoints/floor';
import { selectMe } from '../store/session/slice';

export function TableLinkScreen({ route }: ScreenProps<'TableLink'>): ReactElement {
  const { t } = useTranslation('floor');
  const me = useAppSelector(selectMe);
  const link = { params: { token: route.params.token } };
  const query = useSharedTablesQuery(link);
  const own = useOwnBoothQuery(me ? link : skipToken).currentData?.booth;

  const { code } = toProblem(query.error);
  if (code === 'DEAD_TABLE_LINK' || code === 'INVALID_INPUT') {
    return (
      <Page title={t('link.title')}>
        <EmptyView icon="unlink-outline" title={t('link.dead')} hint={t('link.deadHint')} />
      </Page>
    );
  }

  const show = query.currentData?.show;
  const header = (
    <NavyHeader
      back
      compact
      kicker={show && t(show.status === 'ended' ? 'link.ended' : 'link.title')}
      headline={show?.name ?? t('link.title')}
      subline={show && joinFacts(formatDay(show.startsAt, show.timeZone), show.venue)}
    />
  );
  const footer =
    show?.status === 'ended' ? (
      <Notice tone="caution" message={t('link.endedHint')} />
    ) : me ? (
      own === null && <Notice tone="neutral" message={t('link.notListed', { email: me.email })} />
    ) : (
      <Button label={t('link.signIn')} onPress={() => goTo({ screen: 'SignIn' })} />
    );

  return (
    <Page scroll={false} header={header} footer={footer}>
      <QueryView query={query} padded>
        {(shared) => <BoothFinder key={me?.id} shared={shared} own={own ?? undefined} />}
      </QueryView>
    </Page>
  );
}
