import type { AskTerms, IncomingPing } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { askedCard, AskLine, CardLine } from '../../../components/cards';
import { Stack, Text } from '../../../components/ui';
import { cardTitle } from '../../../lib/cardLabel';
import { askDetails } from '../../../lib/pingLabel';

type Wish = Pick<IncomingPing, 'card' | keyof AskTerms | 'note'>;

/** A card, and what the collector asked of it. `untitled` leaves out a name that is shown already. */
export function WishLines({ wish, untitled }: { wish: Wish; untitled?: boolean }): ReactElement {
  const { t } = useTranslation('pings');
  const details = askDetails(wish);
  return (
    <Stack gap="sm">
      <CardLine size="large" card={askedCard(wish)} variant={wish.variant}>
        {!untitled && <Text size="heading">{cardTitle(wish.card)}</Text>}
        {!!details && (
          <Text size="detail" tone="soft">
            {details}
          </Text>
        )}
        <AskLine ask={wish} />
      </CardLine>
      {!!wish.note && (
        <Text size="detail" numberOfLines={6}>
          {t('quote', { note: wish.note.replace(/\s+/g, ' ') })}
        </Text>
      )}
    </Stack>
  );
}
