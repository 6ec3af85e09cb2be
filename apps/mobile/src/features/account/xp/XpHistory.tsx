import { XP_RULES, type XpEntry } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView, ItemRow, Notice, PagedList, Panel, Text } from '../../../components/ui';
import { joinFacts } from '../../../lib/cardLabel';
import { formatDayAndTime } from '../../../lib/format';
import { useDealStandingQuery } from '../../../store/endpoints/deals';
import { useXpHistoryInfiniteQuery } from '../../../store/endpoints/xp';
import { REASON_ICONS, reasonFor, signedXp } from './words';

const EVERYTHING = {};

/** The ledger, newest first. It scrolls by itself. */
export function XpHistory(): ReactElement {
  const { t } = useTranslation('xp');
  const query = useXpHistoryInfiniteQuery(EVERYTHING);
  const hidesSome = !!useDealStandingQuery().data?.vendor.hidden;
  const hint = t('history.emptyHint', { xp: XP_RULES.awards.attendance });
  return (
    <PagedList
      testID="xp-history"
      query={query}
      ListHeaderComponent={
        hidesSome ? <Notice tone="accent" icon="eye-off-outline" message={t('history.hidden')} /> : null
      }
      keyExtractor={({ id }) => String(id)}
      renderItem={({ item }) => <Entry entry={item} />}
      empty={<EmptyView icon="sparkles-outline" title={t('history.empty')} hint={hint} />}
    />
  );
}

function Entry({ entry }: { entry: XpEntry }): ReactElement {
  const { t } = useTranslation('xp');
  const rater = entry.reason === 'goodRating' && t(entry.forOwnRating ? 'history.toBuyer' : 'history.fromBuyer');
  return (
    <Panel rows testID="xp-entry">
      <ItemRow
        icon={REASON_ICONS[entry.reason]}
        title={reasonFor(entry)}
        detail={`${joinFacts(rater, entry.cardName, entry.showName)}\n${formatDayAndTime(entry.createdAt)}`}
        trailing={
          <Text medium tone={entry.amount < 0 ? 'bad' : 'good'}>
            {signedXp(entry.amount)}
          </Text>
        }
      />
    </Panel>
  );
}
