import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useState, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';

import { space } from '../../theme';
import { useBottomClearance } from './clearance';
import { KEYBOARD_SCROLLABLE } from './Page';

const Gap = (): ReactElement => <View style={{ height: space.md }} />;

/** A recycling list with the gutter and gaps, ending clear of the floating menu. Put it in a Page that doesn't scroll. */
export function List<T>(props: FlashListProps<T> & { ref?: Ref<FlashListRef<T>> }): ReactElement {
  const paddingBottom = useBottomClearance() + space.sm;
  // FlashList changes its layouts while it renders, so rows from a transition that React abandons would corrupt them.
  const [committed, setCommitted] = useState(props.data);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- Only an effect knows that a render was committed.
  useLayoutEffect(() => setCommitted(props.data), [props.data]);
  return (
    <FlashList
      {...KEYBOARD_SCROLLABLE}
      keyboardShouldPersistTaps="handled"
      ItemSeparatorComponent={Gap}
      // Left on, rows added at the top would land out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponentStyle={{ paddingBottom: space.md }}
      contentContainerStyle={{ paddingHorizontal: space.gutter, paddingTop: space.lg, paddingBottom }}
      {...props}
      data={committed}
    />
  );
}
