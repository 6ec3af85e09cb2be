import type { ReactElement } from 'react';

import { Scroll, Text } from '../../components/ui';

export function RafflesTab(_props: { showId: string }): ReactElement {
  return (
    <Scroll>
      <Text size="heading">Raffles</Text>
    </Scroll>
  );
}
