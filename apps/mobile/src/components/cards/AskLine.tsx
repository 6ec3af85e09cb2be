import type { ReactElement } from 'react';

import { wishLabel } from '../../lib/pingLabel';
import { Inline, Text } from '../ui';
import { SlabLabel } from './SlabLabel';

/** What is asked of a card, or what a copy is: its grade as a slab's label, and the rest in words. */
export function AskLine({ ask }: { ask: Parameters<typeof wishLabel>[0] }): ReactElement | null {
  const words = wishLabel({ ...ask, grade: null });
  if (!ask.grade && !words) return null;
  return (
    <Inline wrap style={{ rowGap: 0 }}>
      {ask.grade && <SlabLabel grade={ask.grade} />}
      {!!words && (
        <Text size="detail" medium>
          {words}
        </Text>
      )}
    </Inline>
  );
}
