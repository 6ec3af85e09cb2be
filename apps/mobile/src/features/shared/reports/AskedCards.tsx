import type { AskedFor } from '@card-show/core';
import type { ReactElement } from 'react';

import { askedCard, AskLine, CardLine } from '../../../components/cards';
import { Beside, Text } from '../../../components/ui';
import { cardTitle } from '../../../lib/cardLabel';
import { askDetails } from '../../../lib/pingLabel';
import { counted } from '../reputation/average';

/** Cards, each with how many people asked for it. */
export function AskedCards({ cards, none }: { cards: AskedFor[]; none: string }): ReactElement | ReactElement[] {
  if (cards.length === 0) return <Text tone="soft">{none}</Text>;
  return cards.map((ask, place) => (
    <CardLine key={place} card={askedCard(ask)} variant={ask.variant}>
      <Beside
        top
        aside={
          <Text size="detail" medium>
            {counted('people', ask.people)}
          </Text>
        }
      >
        <Text medium>{cardTitle(ask.card)}</Text>
      </Beside>
      <Text size="detail" tone="soft">
        {askDetails(ask)}
      </Text>
      <AskLine ask={ask} />
    </CardLine>
  ));
}
