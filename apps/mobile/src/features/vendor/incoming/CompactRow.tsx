import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { askedCard, CardTile, SlabLabel } from '../../../components/cards';
import { Button, Icon, IconButton, Tappable, Text, useTextScale } from '../../../components/ui';
import { cardTitle, joinFacts } from '../../../lib/cardLabel';
import { askDetails, badgeLabel, wishLabel } from '../../../lib/pingLabel';
import { isOnTheWay, isUnanswered } from '../../../store/pings/incomingSelectors';
import { colors, PRESSED_OPACITY, radii, space, tones } from '../../../theme';
import { isSameRow, sharedAsk, type Row } from './arrange';
import { useAnswer } from './useAnswer';
import { useAnswerWords } from './useAnswerWords';

interface Props extends Row {
  onOpen: (pingId: string) => void;
}

/** Three lines of words. With larger text they wrap, and the buttons go under them. */
const HEIGHT = 68;
const LEAST_WORDS_WIDTH = 160;
const ANSWER_WIDTH = 72;

/** A ping that is only scanned. It is answered in one tap, and a tap on its words opens it. */
export const CompactRow = memo(function CompactRow({ onOpen, ...row }: Props): ReactElement {
  const { t } = useTranslation(['vendor', 'offers', 'pings']);
  const { ping, others, word, rank } = row;
  const ask = sharedAsk(row);
  const textScale = useTextScale();
  const numberOfLines = textScale > 1 ? undefined : 1;
  const asking = others.length > 0 && t('row.asking', { count: others.length + 1 });
  const terms = joinFacts(
    rank === 'muted' && t('row.muted'),
    [ping, ...others].some(({ dealer }) => dealer) && t('offers:facts.dealer'),
    wishLabel({ ...ask, grade: null }),
    word && t('row.word', { word }),
    ask.note && t('pings:quote', { note: ask.note }),
  );
  return (
    <View testID="incoming-ping" style={[styles.row, rank === 'word' && styles.flagged]}>
      <Tappable
        role="button"
        aria-expanded={false}
        onPress={() => onOpen(ping.id)}
        style={({ pressed }) => [styles.card, { flexBasis: LEAST_WORDS_WIDTH * textScale }, pressed && styles.pressed]}
      >
        <CardTile card={askedCard(ask)} variant={ask.variant} />
        <View style={styles.words}>
          <Text medium numberOfLines={numberOfLines && (asking || terms || ask.grade ? 1 : 2)}>
            {cardTitle(ping.card)}
          </Text>
          <Text size="fine" tone={ping.match ? 'good' : 'soft'} medium={!!ping.match} numberOfLines={numberOfLines}>
            {!!word && (
              <>
                <Icon name="notifications" size={12} tone="accent" />{' '}
              </>
            )}
            {ping.match ? badgeLabel(ping.match) : askDetails(ping)}
          </Text>
          {!!(asking || terms || ask.grade) && (
            <View style={[styles.terms, !numberOfLines && styles.wrapped]}>
              {asking && (
                <Text size="detail" tone="accent" medium style={styles.whole}>
                  {asking}
                </Text>
              )}
              {ask.grade && <SlabLabel grade={ask.grade} />}
              {!!terms && (
                <Text size="detail" numberOfLines={numberOfLines}>
                  {terms}
                </Text>
              )}
            </View>
          )}
        </View>
      </Tappable>
      <QuickAnswer {...row} onOpen={onOpen} />
    </View>
  );
}, isSameRow);

function QuickAnswer({ ping, others, over, rank, onOpen }: Props): ReactElement {
  const { t } = useTranslation('vendor');
  const said = useAnswerWords(ping.myAnswer);
  const { online, sending, amount, offered, error, send } = useAnswer(ping, others);
  const card = cardTitle(ping.card);

  if (over || !isUnanswered(ping)) {
    const has = !over && ping.myAnswer?.answer === 'have';
    const tone = has ? 'good' : 'neutral';
    return (
      <Text
        role="status"
        size="detail"
        medium
        centered
        tone={tone}
        style={[styles.outcome, { backgroundColor: tones[tone].ground }]}
      >
        {over ? t('row.over') : has && isOnTheWay(ping) ? t('row.coming') : said}
        {has && offered && `\n${offered}`}
      </Text>
    );
  }
  return (
    <View style={styles.answers}>
      <IconButton
        icon="close"
        tone="soft"
        label={`${t('row.not')}: ${card}`}
        disabled={!online || !!sending}
        onPress={() => send('not')}
      />
      <Button
        size="small"
        kind={rank === 'word' ? 'primary' : 'tinted'}
        label={amount ? `${t('row.have')}\n${amount}` : t('row.have')}
        spoken={`${joinFacts(t('row.have'), amount)}: ${card}`}
        disabled={!online || !!sending}
        style={styles.have}
        onPress={() => (error ? onOpen(ping.id) : send('have'))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginHorizontal: -space.gutter,
    paddingHorizontal: space.gutter,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
    backgroundColor: colors.panel,
  },
  flagged: { borderLeftWidth: space.xs, borderLeftColor: colors.mark, paddingLeft: space.gutter - space.xs },
  card: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: HEIGHT },
  pressed: { opacity: PRESSED_OPACITY },
  words: { flex: 1, minWidth: 0 },
  terms: { flexDirection: 'row', alignItems: 'center', columnGap: space.sm },
  wrapped: { flexWrap: 'wrap' },
  whole: { flexShrink: 0 },
  answers: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.xs },
  have: { minWidth: ANSWER_WIDTH, paddingHorizontal: space.sm, paddingVertical: space.xs },
  outcome: {
    maxWidth: '45%',
    margin: space.xs,
    marginRight: 0,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.control,
  },
});
