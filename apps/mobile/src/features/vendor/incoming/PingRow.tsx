import { MINUTE, PING_RULES, SECOND, type Deal, type IncomingPing } from '@card-show/core';
import { memo, useDeferredValue, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, IconButton, Inline, Panel, Stack, Tag, Text, useTextScale } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/store';
import { useTimeLeft } from '../../../hooks/useTimeLeft';
import { cardTitle, joinFacts } from '../../../lib/cardLabel';
import { formatMoney } from '../../../lib/format';
import { isOnTheWay } from '../../../store/pings/incomingSelectors';
import { isMuted, selectPingPreferences } from '../../../store/pings/preferences';
import { selectCurrency } from '../../../store/pings/sentSelectors';
import { colors, radii, sizes, space } from '../../../theme';
import { useDealOn } from '../../shared/deals/useDealOn';
import { OfferTags } from '../../shared/offers/OfferCard';
import { claimTags } from '../../shared/offers/offerTags';
import { WishLines } from '../../shared/pings/WishLines';
import { showsAndReasons } from '../../shared/reputation/RecordLine';
import { ReputationLabel } from '../../shared/reputation/ReputationLabel';
import { AnswerControls } from './AnswerControls';
import { isSameRow, pingsOf, sharedAsk, type Row } from './arrange';
import { Askers, OwnWishes } from './Askers';
import { HoldButton } from './HoldButton';

interface Props extends Row {
  onTyping: (pingId: string | null) => void;
  onGone: (pingId: string) => void;
  onMore: (pingId: string) => void;
  onRate: (deal: Deal) => void;
  onSplit: (pingIds: string[]) => void;
  /** Given where the vendor opened a compact row. */
  onShrink?: (pingId: string) => void;
}

/** On a narrower screen, Hold would break the card's name. */
const WIDTH_FOR_HOLD = 375;

/** A ping in full. It keeps its height whether it is answered, accepted or over, so that nothing below it moves. */
export const PingRow = memo(function PingRow(props: Props): ReactElement {
  const { ping, others, over, onTyping, onGone, onMore, onRate, onSplit, onShrink } = props;
  const { t } = useTranslation('vendor');
  useEffect(() => () => onGone(ping.id), [ping.id, onGone]);
  // The list draws a new row without yielding, so the larger half follows in a render that does.
  const isDrawn = useDeferredValue(true, false);
  const pings = pingsOf(props);
  const shared = sharedAsk(props);
  const isGroup = others.length > 0;
  const isVisit = props.rank === 'coming';
  const { myAnswer } = ping;
  const isComing = isVisit && !over && isOnTheWay(ping) && !!myAnswer && !myAnswer.sold;
  const card = cardTitle(ping.card);
  const hold = isComing && <HoldButton offers={[myAnswer]} name={ping.collector.displayName} />;
  const holdFitsBesideName = Math.min(useWindowDimensions().width, sizes.column) >= WIDTH_FOR_HOLD * useTextScale();
  const asker = isGroup ? (
    <Askers count={pings.length} onSplit={() => onSplit(pings.map(({ id }) => id))} />
  ) : (
    <Asker ping={ping} saysVisit={!isVisit && isOnTheWay(ping)} />
  );
  return (
    <Panel testID="incoming-ping" gap="sm" style={[styles.panel, isOnTheWay(ping) && styles.expected]}>
      {isVisit && <VisitBanner ping={ping} />}
      <Inline style={styles.top}>
        <Stack grow gap="sm">
          <WishLines wish={shared} />
          {!!props.word && <Tag tone="accent" icon="notifications" label={t('row.word', { word: props.word })} />}
        </Stack>
        {holdFitsBesideName && hold}
        <View style={styles.corner}>
          {onShrink && (
            <IconButton
              icon="chevron-up"
              tone="soft"
              label={t('row.shrink', { card })}
              onPress={() => onShrink(ping.id)}
            />
          )}
          {!isGroup && (
            <IconButton
              icon="ellipsis-horizontal"
              tone="soft"
              label={t('row.more', { card })}
              disabled={over}
              onPress={() => onMore(ping.id)}
            />
          )}
        </View>
      </Inline>
      {!holdFitsBesideName && hold}
      {isComing && <OfferTags tags={claimTags(myAnswer, 'vendor')} />}
      {isGroup && <OwnWishes pings={pings} shared={shared} />}
      {isDrawn && (
        <AnswerControls
          ping={ping}
          others={others}
          over={over}
          isVisit={isVisit}
          onTyping={onTyping}
          onRate={onRate}
          asker={asker}
        />
      )}
    </Panel>
  );
}, isSameRow);

/** What a collector who accepted is doing, in words that follow their name. */
function useVisitWords(ping: IncomingPing): string {
  const { t } = useTranslation(['vendor', 'deals']);
  const currency = useAppSelector(selectCurrency);
  const outcome = useDealOn(isOnTheWay(ping) && ping.id)?.outcome?.kind;
  const { sold, price, acceptedPrice } = ping.myAnswer ?? {};
  if (sold) return t('row.bought');
  if (outcome && outcome !== 'sold') return t(`deals:outcome.afterName.${outcome}`);
  if (acceptedPrice == null || acceptedPrice === price) return t('row.onTheWay');
  return t('row.onTheWayAt', { price: formatMoney(acceptedPrice, currency) });
}

function VisitBanner({ ping }: { ping: IncomingPing }): ReactElement {
  const { t } = useTranslation('vendor');
  const name = ping.collector.displayName;
  const record = useDealOn(ping.id)?.partner;
  const visit = useVisitWords(ping);
  return (
    <Inline style={styles.banner}>
      <Icon name={ping.myAnswer?.sold ? 'checkmark' : 'walk'} tone="white" />
      <View style={{ flex: 1 }}>
        <Text medium tone="white">
          {isOnTheWay(ping) ? `${name} ${visit}` : t('notComing', { name })}
        </Text>
        <Text size="fine" tone="white" numberOfLines={1}>
          {record ? showsAndReasons(record) : '\u00A0'}
        </Text>
      </View>
    </Inline>
  );
}

/** `saysVisit` stands in for the banner while the list holds still. */
function Asker({ ping, saysVisit }: { ping: IncomingPing; saysVisit: boolean }): ReactElement {
  const { t } = useTranslation(['vendor', 'offers']);
  const muted = useAppSelector((state) => isMuted(ping, selectPingPreferences(state)));
  const left = Math.min(useTimeLeft(ping.expiresAt, 20 * SECOND), PING_RULES.lifetimeMs);
  const minutes = t('row.minutesLeft', { count: Math.max(1, Math.ceil(left / MINUTE)) });
  const visit = useVisitWords(ping);
  return (
    <>
      <Text size="detail" medium>
        {`${joinFacts(ping.collector.displayName, ping.dealer && t('offers:facts.dealer'))} `}
      </Text>
      <Text size="detail" tone={saysVisit ? 'accent' : 'soft'} medium={saysVisit}>
        {saysVisit ? visit : muted ? t('row.muted') : minutes}
      </Text>
      <ReputationLabel reputation={ping.collector.reputation} />
    </>
  );
}

const styles = StyleSheet.create({
  panel: { marginVertical: space.xs + 2 },
  expected: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  banner: {
    margin: -space.lg,
    marginBottom: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopLeftRadius: radii.panel - 1,
    borderTopRightRadius: radii.panel - 1,
    backgroundColor: colors.accent,
  },
  top: { alignItems: 'flex-start' },
  corner: { margin: -space.md },
});
