import type { IncomingPing } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Stack, Text } from '../../../components/ui';
import { cardDetails, cardTitle } from '../../../lib/cardLabel';
import { wishLabel } from '../../../lib/pingLabel';

type Wish = Pick<IncomingPing, 'card' | 'variant' | 'grade' | 'condition' | 'note'>;

/** A card, and what the collector asked of it. `untitled` leaves out a name that is shown already. */
export function WishLines({ wish, untitled }: { wish: Wish; untitled?: boolean }): ReactElement {
  const { t } = useTranslation('pings');
  const details = cardDetails(wish.card);
  const wanted = wishLabel(wish);
  return (
    <Stack gap="xs">
      {!untitled && <Text size="heading">{cardTitle(wish.card)}</Text>}
      {!!details && (
        <Text size="detail" tone="soft">
          {details}
        </Text>
      )}
      {!!wanted && <Text medium>{wanted}</Text>}
      {!!wish.note && (
        <Text size="detail" numberOfLines={6}>
          {t('quote', { note: wish.note.replace(/\s+/g, ' ') })}
        </Text>
      )}
    </Stack>
  );
}
