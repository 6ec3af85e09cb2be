import type { AnswerState, Deal, IncomingPing } from '@card-show/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Beside, Button, HUGE_TEXT_SCALE, Inline, Text, TextField, useTextScale } from '../../../components/ui';
import { useAppDispatch } from '../../../hooks/store';
import { cardTitle, joinFacts } from '../../../lib/cardLabel';
import { MAX_PRICE_LENGTH } from '../../../lib/typedPrice';
import { copyPicked, priceTyped } from '../../../store/pings/drafts';
import { chosenRow, hasPickedAnother, isOnTheWay, matchWithOffer } from '../../../store/pings/incomingSelectors';
import { radii, sizes, space, tones, type Tone } from '../../../theme';
import { RateWhenSold } from '../../shared/deals/RateWhenSold';
import { SoldTile } from '../../shared/deals/SoldTile';
import { MoreCopies } from './MoreCopies';
import { StockLines } from './StockLines';
import { useAnswer } from './useAnswer';
import { useAnswerWords } from './useAnswerWords';

interface Props {
  ping: IncomingPing;
  /** The rest of its group, who get the same answer. */
  others: IncomingPing[];
  over: boolean;
  /** Its collector is coming, so only the copy that they are coming for is shown. */
  isVisit: boolean;
  /** Who is asking, shown beside the price. */
  asker: ReactNode;
  /** With this ping's id while its price is being typed, and with null afterwards. */
  onTyping: (pingId: string | null) => void;
  onRate: (deal: Deal) => void;
}

const PRICE_WIDTH = 104;

/** An answer's outcome takes the place of the button that gave it, so that a double tap does nothing. */
export function AnswerControls({ ping, others, over, isVisit, asker, onTyping, onRate }: Props): ReactElement {
  const { t } = useTranslation(['vendor', 'pings']);
  const dispatch = useAppDispatch();
  const { id: pingId, myAnswer } = ping;
  const { online, draft, pickedId, sending, text, price, error, amount, qty, send } = useAnswer(ping, others);
  const said = useAnswerWords(myAnswer);
  const [triedFor, setTriedFor] = useState<string>();

  const textScale = useTextScale();
  const minHeight = sizes.answerButton * Math.min(textScale, HUGE_TEXT_SCALE);
  const card = cardTitle(ping.card);
  const has = myAnswer?.answer === 'have';

  const button = (answer: AnswerState['answer'], verb: string, asking?: string): ReactElement => (
    <Button
      grow
      size="huge"
      kind={answer === 'have' && myAnswer?.answer !== 'not' ? 'primary' : 'secondary'}
      // The spinner needs the price's room.
      label={asking && !sending ? `${verb}\n${asking}` : verb}
      spoken={`${joinFacts(verb, asking)}: ${card}`}
      meaning={answer}
      busy={sending === answer}
      disabled={!online || (!!sending && sending !== answer)}
      style={styles.half}
      onPress={() => (answer === 'have' && error ? setTriedFor(pingId) : send(answer))}
    />
  );

  function leftSide(): ReactElement {
    if (myAnswer?.answer === 'not') return <Outcome tone="neutral" title={said} />;
    if (!has) return button('not', t('row.not'));
    const withdraw = button('withdrawn', t('row.withdraw'));
    if (!isOnTheWay(ping)) return withdraw;
    return (
      <RateWhenSold pingId={pingId} onRate={onRate}>
        {withdraw}
      </RateWhenSold>
    );
  }

  function rightSide(): ReactElement {
    const isEdited = !myAnswer?.sold && (price !== myAnswer?.price || hasPickedAnother(ping, pickedId));
    if (!has || isEdited) return button('have', t(has ? 'row.update' : 'row.have'), amount);
    return isOnTheWay(ping) ? (
      <SoldTile
        key={pingId}
        ping={ping}
        whenSold={(title, paid) => <Outcome tone="good" title={title} detail={paid} />}
      />
    ) : (
      <Outcome tone="good" title={said} detail={amount} />
    );
  }

  const priceField = (
    <View style={{ width: PRICE_WIDTH * textScale, maxWidth: '100%' }}>
      <TextField
        // A recycled row must not keep the focus, or the rest of a price would go to another ping.
        key={pingId}
        hideLabel
        label={t('row.priceSpoken', { card })}
        placeholder={t(qty > 1 ? 'pings:ask.priceEach' : 'row.price')}
        inputMode="decimal"
        // Typing replaces a price that was filled in, and continues one that is half typed.
        selectTextOnFocus={draft === undefined && text !== ''}
        maxLength={MAX_PRICE_LENGTH}
        readOnly={over}
        value={text}
        onFocus={() => onTyping(pingId)}
        onBlur={() => onTyping(null)}
        onChangeText={(typed) => {
          onTyping(pingId);
          dispatch(priceTyped({ pingId, text: typed }));
        }}
      />
    </View>
  );

  const whole = matchWithOffer(ping);
  const chosen = chosenRow({ ...ping, match: whole }, pickedId);
  const match = whole && chosen && isVisit ? { ...whole, rows: [chosen] } : whole;
  const choice = {
    itemId: chosen?.id,
    locked: over || !!myAnswer?.sold,
    onPick: (itemId: string) => dispatch(copyPicked({ pingId, itemId })),
  };

  return (
    <>
      {match && (
        <StockLines
          card={ping.card}
          asked={ping}
          match={match}
          choice={choice}
          renderMore={(count) => <MoreCopies key={pingId} ping={ping} count={count} choice={choice} />}
        />
      )}
      <Beside aside={!myAnswer?.sold && priceField}>
        {error && triedFor === pingId ? (
          <Text role="alert" size="detail" tone="bad">
            {error}
          </Text>
        ) : (
          asker
        )}
      </Beside>
      <Inline style={[styles.answers, { minHeight }]}>
        {over ? (
          <Outcome tone="neutral" title={t('row.over')} />
        ) : (
          <>
            {leftSide()}
            {rightSide()}
          </>
        )}
      </Inline>
    </>
  );
}

function Outcome({ tone, title, detail }: { tone: Tone; title: string; detail?: string }): ReactElement {
  return (
    <View role="status" style={[styles.half, styles.outcome, { backgroundColor: tones[tone].ground }]}>
      <Text medium centered tone={tone} numberOfLines={2} maxFontSizeMultiplier={HUGE_TEXT_SCALE}>
        {title}
      </Text>
      {!!detail && (
        <Text centered tone={tone} numberOfLines={1} maxFontSizeMultiplier={HUGE_TEXT_SCALE}>
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  answers: { alignItems: 'stretch' },
  half: { paddingHorizontal: space.sm },
  outcome: { flex: 1, justifyContent: 'center', minHeight: sizes.answerButton, borderRadius: radii.control },
});
