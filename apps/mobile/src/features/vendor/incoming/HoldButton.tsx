import { MINUTE, OFFER_RULES } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui';
import { useOnline } from '../../../hooks/session';
import { useTask } from '../../../hooks/useTask';
import { useSetHeldMutation } from '../../../store/endpoints/offers';

interface Props {
  offers: { offerId?: string; heldUntil?: string }[];
  /** The collector's. */
  name: string;
}

/** Holds the copies on offer for one collector, or releases them. */
export function useHold({ offers, name }: Props): {
  isHeld: boolean;
  words: string;
  busy: boolean;
  toggle(): Promise<unknown>;
} {
  const { t } = useTranslation('offers');
  const [setHeld] = useSetHeldMutation();
  const isHeld = offers.some(({ heldUntil }) => heldUntil);
  const { run, busy } = useTask(async () => {
    for (const { offerId: id } of offers) if (id) await setHeld({ params: { id }, body: { held: !isHeld } }).unwrap();
  });
  const words = isHeld
    ? t('hold.releaseFor', { name })
    : t('hold.holdFor', { name, minutes: OFFER_RULES.holdMs / MINUTE });
  return { isHeld, words, busy, toggle: run };
}

export function HoldButton(props: Props): ReactElement {
  const { t } = useTranslation('offers');
  const { isHeld, words, busy, toggle } = useHold(props);
  return (
    <Button
      kind="secondary"
      size="small"
      label={t(isHeld ? 'hold.release' : 'hold.hold')}
      spoken={words}
      busy={busy}
      disabled={!useOnline()}
      onPress={toggle}
    />
  );
}
