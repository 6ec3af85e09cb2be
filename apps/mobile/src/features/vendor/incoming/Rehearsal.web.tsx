import { toIso, type IncomingPing } from '@card-show/core';
import { useDeferredValue, useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { List } from '../../../components/ui';
import { PingRow } from './PingRow';

const LISTING = { id: '', name: 'Card', set: 'Set', number: '1' };
const NOTHING = { variant: null, grade: null, condition: null };

const UNDERSTUDY: IncomingPing = {
  ...NOTHING,
  id: '',
  showId: '',
  card: { ...LISTING, category: 'pokemon' },
  note: 'Note',
  collector: { id: '', displayName: 'Collector', reputation: { title: 'Rookie', average: null, count: 0 } },
  match: { qty: 1, rows: [{ ...LISTING, ...NOTHING, qty: 1, price: 1 }] },
  createdAt: toIso(0),
  expiresAt: toIso(0),
};

const ignore = (): void => undefined;

const row = (): ReactElement => (
  <PingRow ping={UNDERSTUDY} over={false} onTyping={ignore} onMore={ignore} onRate={ignore} />
);

type Stage = 'row' | 'list' | 'done';

let reached: Stage = 'row';

/**
 * Lays out a row unseen while there are no pings: alone, and then in a list. A browser's first row costs three times
 * a later one, in compiling code and preparing fonts, and would pay all that in one task when the first ping comes.
 */
export function Rehearsal(): ReactElement | null {
  const [next, setNext] = useState(reached);
  const stage = useDeferredValue(next, 'done');
  useEffect(() => void (reached = next), [next]);
  if (stage === 'done') return null;
  return (
    <div style={{ position: 'absolute', inset: 0, display: 'grid', overflow: 'hidden', visibility: 'hidden' }}>
      {stage === 'row' ? (
        <View onLayout={() => setNext('list')}>{row()}</View>
      ) : (
        <List data={[UNDERSTUDY]} renderItem={row} onLoad={() => setNext('done')} />
      )}
    </div>
  );
}
