import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { askedCard, CardLine } from '../../../components/cards';
import { Beside, Tappable, Text } from '../../../components/ui';
import { useAppSelector } from '../../../hooks/store';
import { cardDetails, cardTitle, joinFacts } from '../../../lib/cardLabel';
import { askDetails, wishLabel } from '../../../lib/pingLabel';
import { selectCurrency } from '../../../store/pings/sentSelectors';
import type { CurrentLine } from '../../../store/walk/plan';
import { PRESSED_OPACITY } from '../../../theme';
import { totalLine } from './words';

interface Props {
  line: CurrentLine;
  children?: ReactNode;
}

/** One card of a stop: which copy, how many, and what they come to. */
export function LineCard({ line, children }: Props): ReactElement {
  const currency = useAppSelector(selectCurrency);
  const { want, copy, qty, dropped } = line;
  const name = cardTitle(want.card);
  return (
    <CardLine card={askedCard(want, copy)} variant={copy?.variant}>
      <Beside top aside={!dropped && <Text>{totalLine([line], currency)}</Text>}>
        <Text medium tone={dropped ? 'soft' : 'plain'} style={dropped && styles.struck}>
          {qty > 1 ? `${qty} × ${name}` : name}
        </Text>
      </Beside>
      <Text size="detail" tone="soft">
        {copy ? joinFacts(cardDetails(copy), wishLabel(copy)) : askDetails(want)}
      </Text>
      {children}
    </CardLine>
  );
}

/** The same, to tap for the card's offers. */
export function LineRow({ onOpen, ...props }: Props & { onOpen: (line: CurrentLine) => void }): ReactElement {
  return (
    <Tappable
      role="button"
      testID="stop-line"
      meaning={props.line.wantId}
      onPress={() => onOpen(props.line)}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <LineCard {...props} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  struck: { textDecorationLine: 'line-through' },
  pressed: { opacity: PRESSED_OPACITY },
});
