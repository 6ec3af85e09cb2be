import type { AskTerms, Want } from '@card-show/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { askedCard, AskLine, CardLine } from '../../../components/cards';
import { Text } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/store';
import { cardTitle } from '../../../lib/cardLabel';
import { formatMoney } from '../../../lib/format';
import { askDetails } from '../../../lib/pingLabel';
import { selectCurrency } from '../../../store/pings/sentSelectors';

/** A want, whether or not it is on the list yet. */
export type WantValues = AskTerms & Pick<Want, 'card' | 'maxPrice'> & Partial<Pick<Want, 'got'>>;

interface Props {
  want: WantValues;
  tickedOff?: boolean;
  children?: ReactNode;
}

export function WantedCard({ want, tickedOff, children }: Props): ReactElement {
  const { t } = useTranslation('wants');
  const currency = useAppSelector(selectCurrency);
  const { card, qty, variant, maxPrice } = want;
  return (
    <CardLine card={askedCard(want)} variant={variant}>
      <Text medium tone={tickedOff ? 'soft' : 'plain'} style={tickedOff && { textDecorationLine: 'line-through' }}>
        {qty > 1 ? `${qty} × ${cardTitle(card)}` : cardTitle(card)}
      </Text>
      <Text size="detail" tone="soft">
        {askDetails(want)}
      </Text>
      <AskLine ask={{ ...want, qty: 1 }} />
      {maxPrice !== null && (
        <Text size="detail">
          {t(qty > 1 ? 'row.upToEach' : 'row.upTo', { price: formatMoney(maxPrice, currency) })}
        </Text>
      )}
      {children}
    </CardLine>
  );
}
