import type { TrackRecord } from '@card-show/core';
import type { ReactElement } from 'react';

import { Inline, Text } from '../../../components/ui';
import { joinFacts } from '../../../lib/cardLabel';
import { formatCount } from '../../../lib/format';
import { i18n } from '../../../lib/i18n';
import { counted } from './average';
import { ReputationLabel } from './ReputationLabel';

/** "Been to 3 shows · Friendly (4)". */
export const showsAndReasons = ({ shows, reasons }: TrackRecord): string =>
  joinFacts(
    i18n.t('xp:beenTo', { shows: counted('shows', shows) }),
    ...reasons.map(({ reason, people }) => `${i18n.t(`deals:reasons.${reason}`)} (${formatCount(people)})`),
  );

/** A track record in a line or two. */
export function RecordLine({ record }: { record: TrackRecord }): ReactElement {
  return (
    <Inline wrap gap="md" style={{ flexShrink: 1, rowGap: 0 }}>
      <ReputationLabel reputation={record.reputation} />
      <Text size="detail" tone="soft">
        {showsAndReasons(record)}
      </Text>
    </Inline>
  );
}
