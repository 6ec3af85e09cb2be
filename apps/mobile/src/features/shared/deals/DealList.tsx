import {
  dealListSchema,
  RATING_RULES,
  type Deal,
  type DealListName,
  type ShowRole,
  type Standing,
} from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow, EmptyView, Notice, PagedList, Stack } from '../../../components/ui';
import { useInView } from '../../../hooks/inView';
import { useDealListInfiniteQuery, useDealStandingQuery } from '../../../store/endpoints/deals';
import { RatingsPanel } from '../reputation/RatingsPanel';
import { DealCard } from './DealCard';
import { RateBuyersButton } from './RateBuyersButton';
import { StarSheet } from './StarSheet';

/** A person's standing and deals in one role. It scrolls by itself. */
export function DealList({ role, first = 'toRate' }: { role: ShowRole; first?: DealListName }): ReactElement {
  const { t } = useTranslation('deals');
  const [list, setList] = useState(first);
  // The sheet lives here because a deal leaves "To rate" the moment that it is rated.
  const [rating, setRating] = useState<Deal>();
  useInView('dealPartners');
  const standing = useDealStandingQuery().data?.[role];
  const query = useDealListInfiniteQuery({ role, list });

  const waiting = standing?.due ?? 0;
  const number = waiting < RATING_RULES.maxCounted ? waiting : `${RATING_RULES.maxCounted - 1}+`;
  const options = dealListSchema.options.map((value) => {
    const label = t(`lists.${value}`);
    return { value, label: value === 'toRate' && waiting > 0 ? t('counted', { label, number }) : label };
  });

  return (
    <>
      <PagedList
        testID="deal-list"
        query={query}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <DealCard deal={item} onRate={setRating} />}
        empty={<EmptyView icon="star-outline" title={t(`empty.${list}`)} hint={t(`empty.${role}`)} />}
        ListHeaderComponent={
          <Stack gap="sm">
            {standing && <OwnRatings role={role} standing={standing} />}
            {role === 'vendor' && <RateBuyersButton from={2} />}
            <ChoiceRow scroll hideLabel label={t('lists.label')} options={options} value={list} onChange={setList} />
          </Stack>
        }
      />
      {rating && <StarSheet deal={rating} onClose={() => setRating(undefined)} />}
    </>
  );
}

function OwnRatings({ role, standing }: { role: ShowRole; standing: Standing }): ReactElement {
  const { t } = useTranslation('deals', { keyPrefix: 'standing' });
  if (standing.hidden > 0 && standing.reputation.count === 0)
    return <Notice tone="accent" icon="eye-off-outline" message={t('hidden', { count: standing.hidden })} />;
  return <RatingsPanel record={standing} label={t('yours')} unrated={t(`unrated.${role}`)} />;
}
