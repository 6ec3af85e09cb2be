import { Fragment, useLayoutEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, space } from '../../theme';
import { checkForMoves } from './tapGuard';
import { useCover } from './Tappable';

/** What passes through the lane, from top to bottom. A toast is last, so that the others never move it. */
const KINDS = ['xp', 'title', 'toast'] as const;
type Kind = (typeof KINDS)[number];
type Passing = Partial<Record<Kind, ReactElement>>;

/** Where a lane can be. Of those on screen, the one that is last here is used. */
const PLACES = ['page', 'plan', 'sheet'] as const;

const NOTHING: Passing = {};
let passing = NOTHING;
let lanes: { rank: number; show(passing: Passing): void }[] = [];

function showInTopLane(): void {
  for (const lane of lanes) lane.show(lane === lanes.at(-1) ? passing : NOTHING);
}

function pass(kind: Kind, message?: ReactElement): void {
  passing = { ...passing, [kind]: message };
  showInTopLane();
}

/** Shows a passing message in the lane of whatever is on screen. */
export function InLane({ kind, children }: { kind: Kind; children: ReactElement }): null {
  useLayoutEffect(() => {
    pass(kind, children);
    return () => pass(kind);
  }, [kind, children]);
  return null;
}

interface Props {
  place: (typeof PLACES)[number];
  /** Lies over the top of a parent that has no title or control there, and takes no room. */
  floating?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The room for passing messages. Under a scrolling view it only shortens that view, so nothing is covered or moved. */
export function Lane({ place, floating, style }: Props): ReactElement | null {
  const [shown, show] = useState(NOTHING);
  useLayoutEffect(() => {
    const lane = { rank: PLACES.indexOf(place), show };
    lanes = [...lanes, lane].sort((a, b) => a.rank - b.rank);
    showInTopLane();
    return () => {
      lanes = lanes.filter((other) => other !== lane);
      showInTopLane();
    };
  }, [place]);
  if (!KINDS.some((kind) => shown[kind])) return null;
  return (
    <Room style={[floating ? styles.floating : styles.band, style]}>
      {KINDS.map((kind) => (
        <Fragment key={kind}>{shown[kind]}</Fragment>
      ))}
    </Room>
  );
}

/** A message must not lead away from under an open sheet. */
export const isLaneInSheet = (): boolean => lanes.at(-1)?.rank === PLACES.indexOf('sheet');

function Room({ style, children }: Pick<Props, 'style'> & { children: ReactElement[] }): ReactElement {
  return (
    <View ref={useCover()} testID="lane" style={[styles.room, style]} onLayout={checkForMoves}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { alignItems: 'center', gap: space.xs, paddingVertical: space.sm, paddingHorizontal: space.md },
  band: { overflow: 'hidden', borderTopWidth: 1, borderTopColor: colors.line },
  floating: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
});
