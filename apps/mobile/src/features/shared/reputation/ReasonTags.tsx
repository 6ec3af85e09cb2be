import { isPraise, type RatingReason } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Inline, Tag } from '../../../components/ui';
import { formatCount } from '../../../lib/format';

export function ReasonTags({ reasons }: { reasons: { reason: RatingReason; people?: number }[] }): ReactElement | null {
  const { t } = useTranslation(['deals', 'xp']);
  if (reasons.length === 0) return null;
  return (
    <Inline wrap gap="xs">
      {reasons.map(({ reason, people }) => {
        const words = t(`reasons.${reason}`);
        const label = people ? t('xp:reputation.reason', { reason: words, number: formatCount(people) }) : words;
        return <Tag key={reason} tone={isPraise(reason) ? 'good' : 'caution'} label={label} />;
      })}
    </Inline>
  );
}
