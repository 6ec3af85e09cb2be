import type { Deal } from '@card-show/core';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView, IconButton, Inline, Notice, PagedList, Panel, Stack, Text } from '../../../components/ui';
import { useInView } from '../../../hooks/inView';
import { joinFacts } from '../../../lib/cardLabel';
import { formatDayAndTime } from '../../../lib/format';
import { useDealListInfiniteQuery } from '../../../store/endpoints/deals';
import { space } from '../../../theme';
import { describeCards, describeOutcome } from '../../shared/deals/describeDeal';
import { StarSheet } from '../../shared/deals/StarSheet';
import { StarPicker } from '../../shared/deals/StarPicker';
import { useRating } from '../../shared/deals/useRating';

/** The buyers whom a vendor has yet to rate. One who is rated keeps their row, so that nothing moves under the thumb. */
export function BuyerList(): ReactElement {
  const { t } = useTranslation('deals', { keyPrefix: 'buyers' });
  useInView('dealPartners');
  const query = useDealListInfiniteQuery({ role: 'vendor', list: 'toRate' });
  const [kept, setKept] = useState<Record<string, Deal>>({});
  const [opened, setOpened] = useState<Deal>();
  const keep = (deal: Deal): void => setKept((others) => ({ ...others, [deal.id]: deal }));

  const pages = query.currentData?.pages;
  const currentData = useMemo(() => {
    const waiting = pages?.flatMap(({ items }) => items).filter(({ id, over }) => over && !kept[id]);
    const items = waiting
      ?.concat(Object.values(kept))
      .sort((a, b) => b.createdAt.localeCompare(a.createdAt) || a.id.localeCompare(b.id));
    return items && { pages: [{ items, next: null }] };
  }, [pages, kept]);

  return (
    <>
      <PagedList
        query={{ ...query, currentData }}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <BuyerRow key={item.id} deal={item} onKeep={keep} onOpen={setOpened} />}
        empty={<EmptyView icon="checkmark-done-outline" title={t('empty')} hint={t('emptyHint')} />}
        ListHeaderComponent={
          <Text size="detail" tone="soft">
            {t('hint')}
          </Text>
        }
      />
      {opened && <StarSheet deal={opened} onSaved={keep} onClose={() => setOpened(undefined)} />}
    </>
  );
}

function BuyerRow({
  deal,
  onKeep,
  onOpen,
}: {
  deal: Deal;
  onKeep(deal: Deal): void;
  onOpen(deal: Deal): void;
}): ReactElement {
  const { t } = useTranslation('deals');
  const { stars, disabled, problem, rate } = useRating(deal, onKeep);
  const { name } = deal.partner;
  function pick(picked: number): void {
    onKeep(deal);
    rate(picked);
  }
  return (
    <Panel testID="buyer" gap="xs" style={{ paddingVertical: space.sm }}>
      <Inline>
        <Stack grow gap="xs">
          <Text medium>{name}</Text>
          <Text size="detail" tone="soft">
            {joinFacts(formatDayAndTime(deal.createdAt), describeOutcome(deal), describeCards(deal))}
          </Text>
        </Stack>
        <IconButton
          icon="ellipsis-horizontal"
          tone="soft"
          label={t('buyers.more', { name })}
          onPress={() => onOpen(deal)}
        />
      </Inline>
      <StarPicker compact name={name} stars={stars} disabled={disabled} onPick={pick} />
      <Notice message={problem?.message} />
    </Panel>
  );
}
