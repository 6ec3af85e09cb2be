import type { Binder } from '@card-show/core';
import type { ReactElement } from 'react';

import { ItemRow, Panel } from '../../../components/ui';
import { joinFacts } from '../../../lib/cardLabel';
import { tablesLine } from '../floorPlan/words';

export function BinderRow({ binder, onPress }: { binder: Binder; onPress?: () => void }): ReactElement {
  const detail = joinFacts(binder.region, tablesLine(binder.table === null ? [] : [binder.table]));
  return (
    <Panel rows>
      <ItemRow icon="book-outline" title={binder.title} detail={detail} onPress={onPress} />
    </Panel>
  );
}
