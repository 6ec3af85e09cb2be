import { MAX_ASKED_QTY, type AskTerms, type FoundCard } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow, Stepper } from '../../../components/ui';
import { anyPrintingLabel } from '../../../lib/pingLabel';
import { CopyFields } from '../../shared/search/CopyFields';

interface Props {
  card: FoundCard;
  terms: AskTerms;
  onChange: (change: Partial<AskTerms>) => void;
}

/** What a ping or a want asks of a card. */
export function AskFields({ card, terms, onChange }: Props): ReactElement {
  const { t } = useTranslation('pings');
  return (
    <>
      <ChoiceRow
        hideLabel
        label={t('ask.printing')}
        options={[
          { value: 'this', label: t(card.category === 'sports' ? 'ask.thisCard' : 'ask.thisPrinting') },
          { value: 'any', label: anyPrintingLabel(card) },
        ]}
        value={terms.anyPrinting ? 'any' : 'this'}
        onChange={(which) => onChange({ anyPrinting: which === 'any' })}
      />
      <CopyFields asking card={card} copy={terms} unstated={t('composer.any')} onChange={onChange} />
      <Stepper
        label={t('ask.qty')}
        value={terms.qty}
        min={1}
        max={MAX_ASKED_QTY}
        onChange={(qty) => onChange({ qty })}
      />
    </>
  );
}
