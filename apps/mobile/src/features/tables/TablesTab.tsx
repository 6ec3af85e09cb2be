import type { ReactElement } from 'react';

import { Scroll, Text } from '../../components/ui';

export function TablesTab(_props: { showId: string }): ReactElement {
  return (
    <Scroll>
      <Text size="heading">Tables</Text>
    </Scroll>
  );
}
