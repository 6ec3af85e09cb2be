import type { TrackRecord } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Inline, Text } from '../../../components/ui';
import { joinFacts } from '../../../lib/cardLabel';
import { formatCount } from '../../../lib/format';
import { counted } from './average';
import { ReputationLabel } from './ReputationLabel';

/** A track record in a line or two: title, average and people, then shows and the commonest reasons. */
export function RecordLine({ record: { reputation, shows, reasons } }: { record: TrackRecord }): ReactElement {
  const { t } = useTranslation('deals');
  const commonest = reasons.map(({ reason, people }) => `${t(`reasons.${reason}`)} (${formatCount(people)})`);
  return (
    <Inline wrap gap="md" style={{ flexShrink: 1, rowGap: 0 }}>
      <ReputationLabel reputation={reputation} />
      <Text size="detail" tone="soft">
        {joinFacts(counted('shows', shows), ...commonest)}
      </Text>
    </Inline>
  );
}
