import type { Deal, IncomingPing } from '@card-show/core';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { List, Pill, Stack } from '../../../components/ui';
import { joinFacts } from '../../../lib/cardLabel';
import { space } from '../../../theme';
import { StarSheet } from '../../shared/deals/StarSheet';
import { arrange, leftOut, type Row } from './arrange';
import { MoreSheet } from './MoreSheet';
import { PingRow } from './PingRow';
import { HOLD_MS, useGrip } from './useGrip';
import { useOneByOne } from './useOneByOne';

interface Props {
  /** What belongs in this view, out of all the live pings. */
  listed: IncomingPing[];
  live: IncomingPing[];
  empty: ReactElement;
}

/** About a row beyond the edge of the screen. */
const DRAW_DISTANCE = 250;

const rowId = ({ ping }: Row): string => ping.id;
const rowType = ({ ping }: Row): string => (ping.match ? 'match' : 'plain');

/** A list of pings that holds still while the vendor works in it. */
export function PingList({ listed, live, empty }: Props): ReactElement {
  const { t } = useTranslation('vendor');
  const list = useRef<FlashListRef<Row>>(null);
  const { grip, hands } = useGrip();
  const [moreFor, setMoreFor] = useState<string>();
  // Kept here because a row leaves the list when its collector closes the ping.
  const [rating, setRating] = useState<Deal>();

  const [last, setLast] = useState(() => ({ listed, grip, rows: arrange([], listed, live, grip) }));
  if (last.listed !== listed || last.grip !== grip) {
    setLast({ listed, grip, rows: arrange(last.rows, listed, live, grip) });
  }
  const rows = useOneByOne(last.rows);
  const waiting = leftOut(last.rows, listed);
  const inStock = waiting.filter(({ match }) => match).length;

  const renderRow = useCallback(
    ({ item }: { item: Row }) => <PingRow {...item} onTyping={hands.onTyping} onMore={setMoreFor} onRate={setRating} />,
    [hands],
  );

  function showWaiting(): void {
    Keyboard.dismiss();
    list.current?.scrollToOffset({ offset: 0, animated: false });
    hands.letGo();
  }

  // A phone that was put down with the list scrolled must not hide new pings all day.
  const neglected = grip === 'reading' && waiting.length > 0;
  const catchUp = useEffectEvent(showWaiting);
  useEffect(() => {
    if (!neglected) return;
    const timer = setTimeout(() => catchUp(), HOLD_MS.lasting);
    return () => clearTimeout(timer);
  }, [neglected]);

  const keepAnswerAboveKeyboard = useEffectEvent(() => {
    const index = rows.findIndex((row) => rowId(row) === hands.typingIn());
    if (index >= 0) void list.current?.scrollToIndex({ index, viewPosition: 1, animated: true });
  });
  useEffect(() => {
    const listener = Keyboard.addListener('keyboardDidShow', () => keepAnswerAboveKeyboard());
    return () => listener.remove();
  }, []);

  return (
    <Stack grow>
      <Stack grow {...hands.touch}>
        <List
          ref={list}
          testID="incoming-list"
          data={rows}
          keyExtractor={rowId}
          getItemType={rowType}
          renderItem={renderRow}
          ListEmptyComponent={last.rows.length === 0 ? empty : null}
          drawDistance={DRAW_DISTANCE}
          onScroll={hands.onScroll}
        />
      </Stack>
      {waiting.length > 0 && (
        <View style={styles.dock}>
          <Pill
            icon="arrow-up"
            label={joinFacts(
              t('fresh', { count: waiting.length }),
              inStock > 0 && t('header.inStock', { count: inStock }),
            )}
            onPress={showWaiting}
          />
        </View>
      )}
      <MoreSheet ping={live.find(({ id }) => id === moreFor)} onClose={() => setMoreFor(undefined)} />
      {rating && <StarSheet deal={rating} onClose={() => setRating(undefined)} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  dock: { position: 'absolute', top: space.xs, left: 0, right: 0, alignItems: 'center', pointerEvents: 'box-none' },
});
