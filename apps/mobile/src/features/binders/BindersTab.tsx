import type { ReactElement } from 'react';

import { Scroll, Text } from '../../components/ui';

export function BindersTab(_props: { showId: string }): ReactElement {
  return (
    <Scroll>
      <Text size="heading">Binders</Text>
    </Scroll>
  );
}
