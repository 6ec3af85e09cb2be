import type { FoundCard } from '@card-show/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { askedCard, CardTile } from '../../../components/cards';
import { Icon, Stack, Tag, Tappable, Text } from '../../../components/ui';
import { cardDetails, cardTitle, categoryLabel, joinFacts } from '../../../lib/cardLabel';
import { anyPrintingLabel } from '../../../lib/pingLabel';
import { colors, radii, sizes, space } from '../../../theme';
import { variantsLine, type ResultRow } from './resultRows';

interface Props {
  row: ResultRow;
  /** Where the results span categories. */
  withCategory: boolean;
  onPick: (card: FoundCard) => unknown;
  /** Left out where only one printing will do. */
  onPickAny?: (card: FoundCard) => unknown;
}

/** One printing. A card's printings are drawn as one panel, and the first carries the card's name. */
export function PrintingRow({
  row: { card, first, last, leadsName },
  withCategory,
  onPick,
  onPickAny,
}: Props): ReactElement {
  const facts = cardDetails({ ...card, set: null });
  const variants = variantsLine(card);
  return (
    <View style={[styles.frame, first && styles.first, last && styles.last]}>
      {first && (
        <View style={styles.heading}>
          <Text role="heading" aria-level={2} size="heading">
            {cardTitle(card)}
          </Text>
          {withCategory && <Tag label={categoryLabel(card.category)} />}
        </View>
      )}
      {first && leadsName && onPickAny && (
        <Tappable
          role="button"
          aria-label={`${anyPrintingLabel(card)}: ${cardTitle(card)}, ${categoryLabel(card.category)}`}
          onPress={() => onPickAny(card)}
          style={({ pressed }) => [styles.printing, pressed && styles.pressed]}
        >
          <CardTile card={askedCard({ card, anyPrinting: true })} />
          <Stack grow>
            <Text medium tone="accent">
              {anyPrintingLabel(card)}
            </Text>
          </Stack>
          <Icon name="chevron-forward" tone="soft" />
        </Tappable>
      )}
      <Tappable
        role="button"
        aria-label={joinFacts(cardTitle(card), cardDetails(card), variants)}
        onPress={() => onPick(card)}
        style={({ pressed }) => [styles.printing, pressed && styles.pressed]}
      >
        <CardTile card={card} />
        <Stack gap="xs" grow>
          <Text medium>{card.set ?? card.name}</Text>
          {!!facts && <Text size="detail">{facts}</Text>}
          {!!variants && (
            <Text size="fine" tone="soft">
              {variants}
            </Text>
          )}
        </Stack>
        <Icon name="chevron-forward" tone="soft" />
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.panel, borderTopRightRadius: radii.panel },
  last: {
    marginBottom: space.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.panel,
    borderBottomRightRadius: radii.panel,
  },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  printing: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.touch,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  pressed: { backgroundColor: colors.tint },
});
