import type { Deal, IncomingPing } from '@card-show/core';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { List, Stack } from '../../../components/ui';
import { StarSheet } from '../../shared/deals/StarSheet';
import { arrange, leftOut, type Row } from './arrange';
import { MoreSheet } from './MoreSheet';
import { PingRow } from './PingRow';
import { HOLD_MS, useGrip } from './useGrip';
import { useOneByOne } from './useOneByOne';

/** The pings that wait while the list holds still. */
export interface Waiting {
  count: number;
  inStock: number;
  show: () => void;
}

interface Props {
  /** What belongs in this view, out of all the live pings. */
  listed: IncomingPing[];
  live: IncomingPing[];
  empty: ReactElement;
  onWaiting: (waiting: Waiting | undefined) => void;
}

/** About a row beyond the edge of the screen. */
const DRAW_DISTANCE = 250;

const rowId = ({ ping }: Row): string => ping.id;
const rowType = ({ ping }: Row): string => (ping.match ? 'match' : 'plain');

/** A list of pings that holds still while the vendor works in it. */
export function PingList({ listed, live, empty, onWaiting }: Props): ReactElement {
  const list = useRef<FlashListRef<Row>>(null);
  const { grip, typingIn, hands } = useGrip();
  const [moreFor, setMoreFor] = useState<string>();
  // Kept here because a row leaves the list when its collector closes the ping.
  const [rating, setRating] = useState<Deal>();

  const [last, setLast] = useState(() => ({ listed, grip, rows: arrange([], listed, live, grip) }));
  if (last.listed !== listed || last.grip !== grip) {
    setLast({ listed, grip, rows: arrange(last.rows, listed, live, grip) });
  }
  const rows = useOneByOne(last.rows);
  const waiting = leftOut(last.rows, listed);
  const count = waiting.length;
  const inStock = waiting.filter(({ match }) => match).length;

  const renderRow = useCallback(
    ({ item }: { item: Row }) => (
      <PingRow {...item} onTyping={hands.onTyping} onGone={hands.onRowGone} onMore={setMoreFor} onRate={setRating} />
    ),
    [hands],
  );

  const show = useCallback(() => {
    Keyboard.dismiss();
    list.current?.scrollToOffset({ offset: 0, animated: false });
    hands.letGo();
  }, [hands]);
  useEffect(() => {
    if (count === 0) return;
    onWaiting({ count, inStock, show });
    return () => onWaiting(undefined);
  }, [count, inStock, show, onWaiting]);

  const newest = last.rows.reduce((latest, { ping }) => (ping.createdAt > latest ? ping.createdAt : latest), '');
  useEffect(() => {
    if (newest) hands.onArrival();
  }, [newest, hands]);

  // A phone that was put down with the list scrolled must not hide new pings all day.
  const neglected = grip === 'reading' && count > 0;
  const catchUp = useEffectEvent(show);
  useEffect(() => {
    if (!neglected) return;
    const timer = setTimeout(() => catchUp(), HOLD_MS.lasting);
    return () => clearTimeout(timer);
  }, [neglected]);

  const keepAnswerAboveKeyboard = useEffectEvent(() => {
    const index = rows.findIndex((row) => rowId(row) === typingIn);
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
      <MoreSheet ping={live.find(({ id }) => id === moreFor)} onClose={() => setMoreFor(undefined)} />
      {rating && <StarSheet deal={rating} onClose={() => setRating(undefined)} />}
    </Stack>
  );
}
