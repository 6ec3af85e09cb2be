import type { ReactElement } from 'react';

import { Scroll, Text } from '../../components/ui';

export function AnnouncementsTab(_props: { showId: string }): ReactElement {
  return (
    <Scroll>
      <Text size="heading">Announcements</Text>
    </Scroll>
  );
}
