import { reasonsFor, type Deal } from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ChoiceRow, Notice, Sheet, Text } from '../../../components/ui';
import { useOnline } from '../../../hooks/session';
import { joinFacts } from '../../../lib/cardLabel';
import { describeCards, describeOutcome } from './describeDeal';
import { OutcomeChoices } from './OutcomeChoices';
import { StarPicker } from './StarPicker';
import { useRating } from './useRating';
import { useRatingWindow } from './useRatingWindow';
import { Verdict } from './Verdicts';

interface Props {
  deal: Deal;
  onSaved?: (deal: Deal) => void;
  onClose: () => void;
}

/** Asks how a deal went, unless that is known, then for stars, and then for reasons. Each tap saves. */
export function StarSheet({ deal: opened, onSaved, onClose }: Props): ReactElement {
  const { t } = useTranslation('deals');
  const [deal, setDeal] = useState(opened);
  const [skipped, setSkipped] = useState(false);
  const online = useOnline();
  const asksOutcome = !deal.outcome && !deal.given.stars && !skipped;
  function show(saved: Deal): void {
    setDeal(saved);
    onSaved?.(saved);
  }
  return (
    <Sheet visible title={t(asksOutcome ? 'outcome.ask' : 'rateName', { name: deal.partner.name })} onClose={onClose}>
      <Text tone="soft" numberOfLines={3}>
        {joinFacts(describeOutcome(deal), describeCards(deal))}
      </Text>
      {!online && <Notice tone="caution" message={t('sheet.offline')} />}
      {asksOutcome ? (
        <OutcomeChoices deal={deal} onSaved={show} />
      ) : (
        <StarsAndReasons deal={deal} onSaved={show} onDone={onClose} />
      )}
      {asksOutcome && deal.over && <Button kind="quiet" label={t('outcome.skip')} onPress={() => setSkipped(true)} />}
    </Sheet>
  );
}

function StarsAndReasons({
  deal,
  onSaved,
  onDone,
}: {
  deal: Deal;
  onSaved: (deal: Deal) => void;
  onDone: () => void;
}): ReactElement {
  const { t } = useTranslation('deals');
  const { stars, reasons, disabled, problem, rate } = useRating(deal, onSaved);
  const { open, words } = useRatingWindow(deal);
  return (
    <>
      <StarPicker name={deal.partner.name} stars={stars} disabled={disabled} onPick={rate} />
      <Notice message={problem?.message} />
      {!!stars && !disabled && (
        <ChoiceRow
          label={t('reasons.label')}
          options={reasonsFor(deal.role, stars).map((value) => ({ value, label: t(`reasons.${value}`) }))}
          value={reasons}
          onChange={(tapped) =>
            rate(stars, reasons.includes(tapped) ? reasons.filter((reason) => reason !== tapped) : [...reasons, tapped])
          }
        />
      )}
      <Verdict label={t('theyGave')} stars={deal.receivedStars} reasons={deal.receivedReasons} />
      <Text size="detail" tone="soft" centered>
        {deal.given.stars || !open ? words : t('sheet.hint')}
      </Text>
      {!!stars && (
        <Button
          label={t('sheet.done')}
          busy={stars !== deal.given.stars || reasons !== deal.givenReasons}
          onPress={onDone}
        />
      )}
    </>
  );
}
