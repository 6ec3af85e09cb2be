import { FlashList, type FlashListProps, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useMemo, useState, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';

import { space } from '../../theme';
import { useBottomClearance } from './clearance';
import { KEYBOARD_SCROLLABLE } from './Page';
import { checkForMoves, CHECKS_FOR_MOVES } from './tapGuard';
import { TapSubject } from './Tappable';

const Gap = (): ReactElement => <View style={{ height: space.md }} />;

/** FlashList renders and measures again for any prop that is a new object, so these are made once. */
const SETTINGS = {
  ...KEYBOARD_SCROLLABLE,
  ...CHECKS_FOR_MOVES,
  onCommitLayoutEffect: checkForMoves,
  keyboardShouldPersistTaps: 'handled',
  // Left on, rows added at the top would land out of sight.
  maintainVisibleContentPosition: { disabled: true },
  ListHeaderComponentStyle: { paddingBottom: space.md },
} as const;

interface Props<T> extends FlashListProps<T> {
  ref?: Ref<FlashListRef<T>>;
  /** For rows that bring their own spacing. */
  flush?: boolean;
}

/** A recycling list with the gutter and gaps, ending clear of the floating menu. Put it in a Page that doesn't scroll. */
export function List<T>({ flush, ...props }: Props<T>): ReactElement {
  const paddingBottom = useBottomClearance() + space.sm;
  // FlashList changes its layouts while it renders, so rows from a transition that React abandons would corrupt them.
  const [committed, setCommitted] = useState(props.data);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- Only an effect knows that a render was committed.
  useLayoutEffect(() => setCommitted(props.data), [props.data]);
  const { renderItem, keyExtractor } = props;
  const renderRow = useCallback<ListRenderItem<T>>(
    (row) => <TapSubject value={keyExtractor?.(row.item, row.index)}>{renderItem?.(row)}</TapSubject>,
    [renderItem, keyExtractor],
  );
  const padding = useMemo(
    () => ({ paddingHorizontal: space.gutter, paddingTop: flush ? 0 : space.lg, paddingBottom }),
    [flush, paddingBottom],
  );
  return (
    <FlashList
      {...SETTINGS}
      ItemSeparatorComponent={flush ? undefined : Gap}
      contentContainerStyle={padding}
      {...props}
      data={committed}
      renderItem={renderRow}
    />
  );
}
