import type { Deal, IncomingPing } from '@card-show/core';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { shallowEqual } from 'react-redux';

import { List, Stack } from '../../../components/ui';
import { onKeyboard } from '../../../lib/keyboard';
import type { RankedPing } from '../../../store/pings/incomingSelectors';
import { StarSheet } from '../../shared/deals/StarSheet';
import { ListsAtShow } from '../autoAnswer/ListsAtShow';
import { arrange, leftOut, pingsOf, type Row } from './arrange';
import { CompactRow } from './CompactRow';
import { Fold } from './Fold';
import { MoreSheet } from './MoreSheet';
import { PingRow } from './PingRow';
import { HOLD_MS, useGrip } from './useGrip';
import { useOneByOne } from './useOneByOne';
import { Visits } from './Visits';

/** The pings that wait while the list holds still. */
export interface Waiting {
  count: number;
  inStock: number;
  show: () => void;
}

interface Props {
  /** What belongs in this view, out of all the live pings. */
  ranked: RankedPing[];
  live: IncomingPing[];
  empty: ReactElement;
  onWaiting: (waiting: Waiting | undefined) => void;
}

/** Two compact rows beyond the edge of the screen. */
const DRAW_DISTANCE = 140;

const LEAD = (
  <>
    <Visits />
    <ListsAtShow />
  </>
);

const rowId = ({ ping }: Row): string => ping.id;
const isFolded = ({ rank }: RankedPing): boolean => rank === 'unsold';

/** A list of pings that holds still while the vendor works in it. */
export function PingList({ ranked, live, empty, onWaiting }: Props): ReactElement {
  const list = useRef<FlashListRef<Row>>(null);
  const { grip, typingIn, hands } = useGrip();
  const [moreFor, setMoreFor] = useState<string>();
  const more = live.find(({ id }) => id === moreFor);
  // Kept here because a row leaves the list when its collector closes the ping.
  const [rating, setRating] = useState<Deal>();

  const [opened, setOpened] = useState<ReadonlySet<string>>(new Set());
  const [apart, setApart] = useState<ReadonlySet<string>>(new Set());
  const [unfolded, setUnfolded] = useState(false);
  const folded = ranked.filter(isFolded);
  const listed = useMemo(() => (unfolded ? ranked : ranked.filter((ping) => !isFolded(ping))), [ranked, unfolded]);

  const wanted = { listed, live, grip, apart, unfolded };
  const [last, setLast] = useState(() => ({ wanted, rows: arrange([], wanted) }));
  if (!shallowEqual(last.wanted, wanted)) {
    setLast({ wanted, rows: arrange(last.wanted.unfolded === unfolded ? last.rows : [], wanted) });
  }
  const rows = useOneByOne(last.rows);
  const waiting = leftOut(last.rows, listed);
  const count = waiting.length;
  const inStock = waiting.filter(({ match }) => match).length;

  const open = useCallback((pingId: string) => setOpened((ids) => new Set(ids).add(pingId)), []);
  const shrink = useCallback(
    (pingId: string) => setOpened((ids) => new Set([...ids].filter((id) => id !== pingId))),
    [],
  );
  const split = useCallback((pingIds: string[]) => {
    for (const set of [setApart, setOpened]) set((ids) => new Set([...ids, ...pingIds]));
  }, []);

  const rowType = useCallback(
    ({ ping, large }: Row) => (!large && !opened.has(ping.id) ? 'compact' : ping.match ? 'match' : 'plain'),
    [opened],
  );
  const renderRow = useCallback(
    ({ item }: { item: Row }) =>
      rowType(item) === 'compact' ? (
        <CompactRow {...item} onOpen={open} />
      ) : (
        <PingRow
          {...item}
          onTyping={hands.onTyping}
          onGone={hands.onRowGone}
          onMore={setMoreFor}
          onRate={setRating}
          onSplit={split}
          onShrink={item.large ? undefined : shrink}
        />
      ),
    [hands, rowType, open, shrink, split],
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

  const newest = last.rows
    .flatMap(pingsOf)
    .reduce((latest, ping) => (ping.createdAt > latest ? ping.createdAt : latest), '');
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
  useEffect(() => onKeyboard('opened', () => keepAnswerAboveKeyboard()), []);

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
          flush
          ListHeaderComponent={LEAD}
          ListEmptyComponent={last.rows.length + folded.length === 0 ? empty : null}
          ListFooterComponent={
            folded.length > 0 ? <Fold folded={folded} open={unfolded} onToggle={() => setUnfolded(!unfolded)} /> : null
          }
          drawDistance={DRAW_DISTANCE}
          onScroll={hands.onScroll}
        />
      </Stack>
      {more && <MoreSheet ping={more} onClose={() => setMoreFor(undefined)} />}
      {rating && <StarSheet deal={rating} onClose={() => setRating(undefined)} />}
    </Stack>
  );
}
