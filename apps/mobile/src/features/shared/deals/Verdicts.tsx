import type { Deal, RatingReason } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Inline, Notice, Stack, Text } from '../../../components/ui';
import { space } from '../../../theme';
import { ReasonTags } from '../reputation/ReasonTags';
import { Stars } from '../reputation/Stars';

export function Verdict({
  label,
  stars,
  reasons,
}: {
  label: string;
  stars: number | null;
  reasons: RatingReason[];
}): ReactElement | null {
  if (stars === null) return null;
  return (
    <Stack gap="xs" style={{ flexShrink: 1 }}>
      <Text size="fine" tone="soft">
        {label}
      </Text>
      <Stars stars={stars} />
      <ReasonTags reasons={reasons.map((reason) => ({ reason }))} />
    </Stack>
  );
}

function HiddenRating({ deal }: { deal: Deal }): ReactElement | null {
  const { t } = useTranslation('deals');
  return deal.receivedHidden && deal.given.open ? (
    <Notice tone="accent" icon="eye-off-outline" message={t('hidden')} />
  ) : null;
}

/** Both sides' ratings, as far as the reader may see them. */
export function Verdicts({ deal }: { deal: Deal }): ReactElement {
  const { t } = useTranslation('deals');
  if (!deal.given.stars && !deal.receivedStars) return <HiddenRating deal={deal} />;
  return (
    <Inline wrap gap="xl" style={{ rowGap: space.sm, alignItems: 'flex-start' }}>
      <Verdict label={t('youGave')} stars={deal.given.stars} reasons={deal.givenReasons} />
      <Verdict label={t('theyGave')} stars={deal.receivedStars} reasons={deal.receivedReasons} />
    </Inline>
  );
}
