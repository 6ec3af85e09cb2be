import { cardsToFind, countCards, type Want } from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyView, Inline, NavyHeader, Page, QueryView, Scroll } from '../components/ui';
import { AddWantSheet } from '../features/collector/wants/AddWantSheet';
import { ListOptions } from '../features/collector/wants/ListOptions';
import { Wants } from '../features/collector/wants/Wants';
import { useWants } from '../hooks/useWants';
import { joinFacts } from '../lib/cardLabel';
import { goTo } from '../lib/navigate';

function Header({ wants }: { wants: Want[] | undefined }): ReactElement {
  const { t } = useTranslation('wants');
  if (!wants) return <NavyHeader back compact headline={t('title')} />;
  if (wants.length === 0) return <NavyHeader back compact kicker={t('title')} headline={t('empty.headline')} />;
  const count = cardsToFind(wants);
  const ticked = countCards(wants) - count;
  return (
    <NavyHeader
      back
      compact
      kicker={joinFacts(t('title'), ticked > 0 && t('tickedOff', { count: ticked }))}
      headline={count > 0 ? t('toFind', { count }) : t('allFound')}
      action={<ListOptions wants={wants} />}
    />
  );
}

export function WantListScreen(): ReactElement {
  const { t } = useTranslation('wants');
  const query = useWants();
  const [adding, setAdding] = useState(false);
  const footer = (
    <Inline>
      <Button grow kind="secondary" icon="search" label={t('add.card')} onPress={() => setAdding(true)} />
      <Button grow icon="clipboard-outline" label={t('paste.title')} onPress={() => goTo({ screen: 'PasteWants' })} />
    </Inline>
  );
  const empty = (
    <Scroll>
      <EmptyView icon="list-outline" title={t('empty.title')} hint={t('empty.hint')} />
    </Scroll>
  );
  return (
    <Page scroll={false} header={<Header wants={query.currentData} />} footer={footer}>
      <QueryView padded query={query} isEmpty={(wants) => wants.length === 0} empty={empty}>
        {(wants) => <Wants wants={wants} />}
      </QueryView>
      <AddWantSheet visible={adding} onClose={() => setAdding(false)} />
    </Page>
  );
}
