import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TickedCopies } from '../../../components/cards';
import { Button, Gradually, Inline, Sheet, Text } from '../../../components/ui';
import { useAppDispatch } from '../../../hooks/store';
import { newId } from '../../../lib/ids';
import { moveOn } from '../../../store/walk/commands';
import { currentLines, linesToGet, type CurrentLine, type Hall } from '../../../store/walk/plan';
import type { CurrentStop, WalkLine } from '../../../store/walk/slice';
import { LineCard } from './LineRow';
import { cardsLine } from './words';

/** "Got them", "Some" and "Skip". Each moves on. */
export function StopActions({ stop, hall }: { stop: CurrentStop; hall: Hall }): ReactElement {
  const { t } = useTranslation('walk');
  const dispatch = useAppDispatch();
  const [choosing, setChoosing] = useState(false);
  const lines = linesToGet(stop);
  const leaveWith = (got: WalkLine[] | null): unknown => dispatch(moveOn(hall, got, newId()));
  const lesser = { grow: true, kind: 'secondary', size: 'small' } as const;
  return (
    <>
      {lines.length > 0 ? (
        <Button size="huge" icon="checkmark" label={t('stop.gotAll')} onPress={() => leaveWith(lines)} />
      ) : (
        <Button size="huge" icon="walk" label={t('stop.moveOn')} onPress={() => leaveWith(null)} />
      )}
      <Inline>
        <Button {...lesser} label={t('stop.some')} onPress={() => setChoosing(true)} />
        <Button {...lesser} label={t('stop.skip')} onPress={() => leaveWith(null)} />
      </Inline>
      <Sheet visible={choosing} title={t('stop.which')} onClose={() => setChoosing(false)}>
        <WhichCards lines={currentLines(stop)} onDone={leaveWith} />
      </Sheet>
    </>
  );
}

/** A card that has gone is listed too, since the vendor may have sold it to this collector as to a walk-up buyer. */
function WhichCards({ lines, onDone }: { lines: CurrentLine[]; onDone: (got: WalkLine[]) => void }): ReactElement {
  const { t } = useTranslation('walk');
  const [copies, setCopies] = useState<Record<string, number>>({});
  const copiesOf = ({ wantId, sold, qty }: WalkLine): number => copies[wantId] ?? (sold ? qty : 0);
  const got = lines.map((line) => ({ ...line, qty: copiesOf(line) })).filter(({ qty }) => qty > 0);
  return (
    <>
      <Text tone="soft">{t('stop.missedHint')}</Text>
      <Gradually>
        {lines.map((line) => (
          <TickedCopies
            key={line.wantId}
            value={copiesOf(line)}
            expected={line.qty}
            onChange={(qty) => setCopies({ ...copies, [line.wantId]: qty })}
          >
            <LineCard line={{ ...line, qty: copiesOf(line) || line.qty }} />
          </TickedCopies>
        ))}
      </Gradually>
      <Button
        meaning="done"
        label={got.length > 0 ? t('stop.gotSome', { cards: cardsLine(got) }) : t('stop.gotNone')}
        onPress={() => onDone(got)}
      />
    </>
  );
}
