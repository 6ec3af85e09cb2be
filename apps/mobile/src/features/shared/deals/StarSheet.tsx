import { RATING_RULES, type Deal } from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice, Sheet, showToast, Tappable, Text } from '../../../components/ui';
import { useOnline } from '../../../hooks/session';
import { useTask } from '../../../hooks/useTask';
import { cardTitle, joinFacts } from '../../../lib/cardLabel';
import { formatMoney } from '../../../lib/format';
import { useRateDealMutation } from '../../../store/endpoints/deals';
import { colors, PRESSED_OPACITY, radii, sizes, space } from '../../../theme';
import { Star } from './Stars';
import { useRatingWindow } from './useRatingWindow';

interface Props {
  deal: Deal;
  onClose: () => void;
}

/** A tap on a star saves the rating and closes the sheet. */
export function StarSheet({ deal, onClose }: Props): ReactElement {
  const { t } = useTranslation('deals');
  const { id, partner, price, given } = deal;
  const { name } = partner;
  const online = useOnline();
  const { open, words } = useRatingWindow(deal);
  const [rate] = useRateDealMutation();
  const [tapped, setTapped] = useState(0);

  const save = useTask(
    async (stars: number) => {
      setTapped(stars);
      await rate({ params: { id }, body: { stars } }).unwrap();
      onClose();
      showToast(t('sheet.saved', { name, stars: t('stars', { count: stars }) }), { tone: 'good' });
    },
    { inline: true },
  );
  const lit = save.busy ? tapped : (given.stars ?? 0);
  const disabled = !open || !online;

  return (
    <Sheet visible title={t('rateName', { name })} onClose={onClose}>
      <Text tone="soft">
        {joinFacts(cardTitle(deal.card), price !== null && formatMoney(price, deal.show.currency))}
      </Text>
      <View style={styles.stars}>
        {RATING_RULES.stars.map((stars) => (
          <Tappable
            key={stars}
            role="button"
            aria-label={t('stars', { count: stars })}
            aria-busy={save.busy}
            disabled={disabled}
            onPress={() => save.run(stars)}
            style={({ pressed }) => [styles.star, pressed && styles.pressed, disabled && styles.disabled]}
          >
            <Star filled={stars <= lit} size={40} />
            <Text size="fine" tone="soft" maxFontSizeMultiplier={1.3}>
              {t(`meanings.of${stars}`)}
            </Text>
          </Tappable>
        ))}
      </View>
      <Notice message={save.problem?.message} />
      {!online && <Notice tone="caution" message={t('sheet.offline')} />}
      <Text size="detail" tone="soft" centered>
        {given.stars || !open ? words : t('sheet.hint')}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row' },
  star: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: sizes.answerButton,
    borderRadius: radii.control,
  },
  pressed: { backgroundColor: colors.tint },
  disabled: { opacity: PRESSED_OPACITY },
});
