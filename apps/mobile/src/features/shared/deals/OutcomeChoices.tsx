import type { Deal, OutcomeWord } from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Stack } from '../../../components/ui';
import { useOnline } from '../../../hooks/session';
import { useAppDispatch } from '../../../hooks/store';
import { useTask } from '../../../hooks/useTask';
import { formatMoney } from '../../../lib/format';
import { useSetOutcomeMutation } from '../../../store/endpoints/deals';
import { closePing } from '../../../store/pings/thunks';
import { PricePaidForm } from './PricePaidSheet';

const NO_SALE = ['passed', 'notThere', 'neverCame'] as const;

/** One tap says how a deal went. */
export function OutcomeChoices({ deal, onSaved }: { deal: Deal; onSaved: (deal: Deal) => void }): ReactElement {
  const { id, role, pingId, vendorId, price, show } = deal;
  const { t } = useTranslation('deals', { keyPrefix: `outcome.${role}` });
  const dispatch = useAppDispatch();
  const offline = !useOnline();
  const [setOutcome, { originalArgs }] = useSetOutcomeMutation();
  const [typingPrice, setTypingPrice] = useState(false);

  async function save(body: OutcomeWord): Promise<void> {
    const saved = await setOutcome({ params: { id }, body }).unwrap();
    if (role === 'collector' && body.outcome === 'sold' && pingId && !deal.pingClosed)
      await dispatch(closePing(pingId, { gotIt: true, vendorId }));
    onSaved(saved);
  }
  const { run, busy, problem } = useTask(save, { inline: true });
  const saying = (word: OutcomeWord) => ({
    disabled: offline,
    busy: busy && originalArgs?.body.outcome === word.outcome,
    onPress: () => run(word),
  });

  if (typingPrice)
    return (
      <PricePaidForm
        suggested={price}
        currency={show.currency}
        onSave={(paid) => save({ outcome: 'sold', price: paid })}
      />
    );
  return (
    <Stack gap="sm">
      {price !== null && (
        <Button
          label={t('soldFor', { price: formatMoney(price, show.currency) })}
          {...saying({ outcome: 'sold', price })}
        />
      )}
      <Button
        kind={price === null ? 'primary' : 'tinted'}
        label={t(price === null ? 'sold' : 'otherPrice')}
        disabled={offline}
        onPress={() => setTypingPrice(true)}
      />
      {NO_SALE.map((outcome) => (
        <Button key={outcome} kind="secondary" label={t(outcome)} {...saying({ outcome })} />
      ))}
      <Notice message={problem?.message} />
    </Stack>
  );
}
