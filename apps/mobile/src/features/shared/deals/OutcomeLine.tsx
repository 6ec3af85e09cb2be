import type { Deal } from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Inline, Sheet, Tag } from '../../../components/ui';
import { useColleagueName } from '../../../hooks/session';
import { joinFacts } from '../../../lib/cardLabel';
import { describeOutcome } from './describeDeal';
import { OutcomeChoices } from './OutcomeChoices';

/** How a deal went, and the way to say otherwise. A recorded sale is changed only by the vendor's Undo. */
export function OutcomeLine({ deal }: { deal: Deal }): ReactElement | null {
  const { t } = useTranslation('deals', { keyPrefix: 'outcome' });
  const [changing, setChanging] = useState(false);
  const close = (): void => setChanging(false);
  const seller = useColleagueName(deal.sale);
  const label = describeOutcome(deal);
  if (!label) return null;
  const isSold = deal.outcome?.kind === 'sold';
  const { name } = deal.partner;
  return (
    <Inline spread wrap>
      <Tag
        tone={isSold ? 'good' : 'neutral'}
        icon={isSold ? 'checkmark' : undefined}
        label={joinFacts(label, seller)}
      />
      {!(isSold && deal.outcome?.by === 'vendor') && (
        <Button
          size="small"
          kind="quiet"
          label={t('change')}
          spoken={t('changeSpoken', { name })}
          onPress={() => setChanging(true)}
        />
      )}
      {changing && (
        <Sheet visible title={t('ask', { name })} onClose={close}>
          <OutcomeChoices deal={deal} onSaved={close} />
        </Sheet>
      )}
    </Inline>
  );
}
