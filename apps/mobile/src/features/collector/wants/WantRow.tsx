import { copiesStillWanted, type Want } from '@card-show/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Panel, Tappable, Text } from '../../../components/ui';
import { useAppDispatch } from '../../../hooks/store';
import { cardTitle } from '../../../lib/cardLabel';
import { changeWants } from '../../../store/wants/commands';
import { colors, sizes, space } from '../../../theme';
import { WantedCard } from './WantedCard';

interface Props {
  want: Want;
  onOpen: (want: Want) => void;
}

export const WantRow = memo(function WantRow({ want, onOpen }: Props): ReactElement {
  const { t } = useTranslation('wants');
  const dispatch = useAppDispatch();
  const tickedOff = copiesStillWanted(want) === 0;
  return (
    <Panel testID="want" style={styles.row}>
      <Tappable
        role="button"
        onPress={() => onOpen(want)}
        style={({ pressed }) => [styles.card, pressed && styles.pressed]}
      >
        <WantedCard want={want} tickedOff={tickedOff}>
          {want.got > 0 && !tickedOff && (
            <Text size="detail" tone="good" medium>
              {t('row.someGot', { count: want.got })}
            </Text>
          )}
        </WantedCard>
      </Tappable>
      <Tappable
        role="checkbox"
        aria-checked={tickedOff}
        aria-label={t('row.got', { card: cardTitle(want.card) })}
        onPress={() => dispatch(changeWants.queue({ ids: [want.id], got: tickedOff ? 0 : want.qty }))}
        style={({ pressed }) => [styles.tick, pressed && styles.pressed]}
      >
        <Icon
          name={tickedOff ? 'checkmark-circle' : 'ellipse-outline'}
          size={28}
          tone={tickedOff ? 'accent' : 'soft'}
        />
      </Tappable>
    </Panel>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 0, padding: 0, overflow: 'hidden' },
  card: { flex: 1, padding: space.md, paddingRight: 0 },
  tick: { width: sizes.touch + space.md, alignItems: 'center', justifyContent: 'center' },
  pressed: { backgroundColor: colors.tint },
});
