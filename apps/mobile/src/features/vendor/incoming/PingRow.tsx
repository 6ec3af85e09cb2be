import { MINUTE, PING_RULES, SECOND, type Deal, type IncomingPing } from '@card-show/core';
import { memo, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Inline, Panel, Stack, Text } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/store';
import { useTimeLeft } from '../../../hooks/useTimeLeft';
import { cardTitle } from '../../../lib/cardLabel';
import { formatMoney } from '../../../lib/format';
import { isOnTheWay } from '../../../store/pings/incomingSelectors';
import { isMuted, selectPingPreferences } from '../../../store/pings/preferences';
import { selectCurrency } from '../../../store/pings/sentSelectors';
import { colors, space } from '../../../theme';
import { WishLines } from '../../shared/pings/WishLines';
import { ReputationLabel } from '../../shared/reputation/ReputationLabel';
import { AnswerControls } from './AnswerControls';
import type { Row } from './arrange';

interface Props extends Row {
  onTyping: (pingId: string | null) => void;
  onGone: (pingId: string) => void;
  onMore: (pingId: string) => void;
  onRate: (deal: Deal) => void;
}

/** A row keeps its height whether it is answered, accepted or over, so that nothing below it moves. */
export const PingRow = memo(function PingRow({ ping, over, onTyping, onGone, onMore, onRate }: Props): ReactElement {
  const { t } = useTranslation('vendor');
  useEffect(() => () => onGone(ping.id), [ping.id, onGone]);
  return (
    <Panel testID="incoming-ping" gap="sm" style={isOnTheWay(ping) && styles.expected}>
      <Inline style={styles.top}>
        <Stack grow>
          <WishLines wish={ping} />
        </Stack>
        <View style={styles.corner}>
          <IconButton
            icon="ellipsis-horizontal"
            tone="soft"
            label={t('row.more', { card: cardTitle(ping.card) })}
            disabled={over}
            onPress={() => onMore(ping.id)}
          />
        </View>
      </Inline>
      <AnswerControls ping={ping} over={over} onTyping={onTyping} onRate={onRate} asker={<Asker ping={ping} />} />
    </Panel>
  );
});

function Asker({ ping }: { ping: IncomingPing }): ReactElement {
  const { t } = useTranslation('vendor');
  const muted = useAppSelector((state) => isMuted(ping, selectPingPreferences(state)));
  const left = Math.min(useTimeLeft(ping.expiresAt, 20 * SECOND), PING_RULES.lifetimeMs);
  const minutes = t('row.minutesLeft', { count: Math.max(1, Math.ceil(left / MINUTE)) });
  const currency = useAppSelector(selectCurrency);

  function status(): string {
    if (!isOnTheWay(ping)) return muted ? t('row.muted') : minutes;
    const { sold, price, acceptedPrice } = ping.myAnswer ?? {};
    if (sold) return t('row.bought');
    if (acceptedPrice == null || acceptedPrice === price) return t('row.onTheWay');
    return t('row.onTheWayAt', { price: formatMoney(acceptedPrice, currency) });
  }

  return (
    <>
      <Text size="detail" medium>
        {`${ping.collector.displayName} `}
      </Text>
      <Text size="detail" tone={isOnTheWay(ping) ? 'accent' : 'soft'} medium={isOnTheWay(ping)}>
        {status()}
      </Text>
      <ReputationLabel reputation={ping.collector.reputation} />
    </>
  );
}

const styles = StyleSheet.create({
  expected: { borderColor: colors.mark, boxShadow: `0 0 0 1px ${colors.mark}` },
  top: { alignItems: 'flex-start' },
  corner: { margin: -space.md },
});
