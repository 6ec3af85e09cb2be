import type { Stop, WantOffer } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, Tag } from '../../../components/ui';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { cardTitle } from '../../../lib/cardLabel';
import { linesToGet } from '../../../store/walk/plan';
import { offerSwapped, selectWalk, type WalkLine } from '../../../store/walk/slice';
import { OfferCard } from '../../shared/offers/OfferCard';

interface Props {
  line: WalkLine;
  offers: WantOffer[];
  ahead: Stop<WalkLine>[];
  onClose: () => void;
}

/** All the offers for one card, to pick another from. */
export function SwapSheet({ line: { want, vendorId: from }, offers, ahead, onClose }: Props): ReactElement {
  const { t } = useTranslation('walk');
  const dispatch = useAppDispatch();
  const { current } = useAppSelector(selectWalk);
  const isForWant = ({ wantId }: WantOffer): boolean => wantId === want.id;
  const chosen = [...(current ? linesToGet(current) : []), ...ahead.flatMap(({ lines }) => lines)].filter(isForWant);

  function actionFor({ vendorId, businessName }: WantOffer): ReactElement {
    if (chosen.some((line) => line.vendorId === vendorId))
      return <Tag tone="accent" icon="checkmark" label={t('swap.chosen')} />;
    const swap = (): void => {
      dispatch(offerSwapped({ wantId: want.id, from, to: vendorId }));
      onClose();
    };
    return (
      <Button
        size="small"
        label={t('swap.choose')}
        spoken={t('swap.chooseSpoken', { name: businessName })}
        onPress={swap}
      />
    );
  }

  return (
    <Sheet visible title={cardTitle(want.card)} onClose={onClose}>
      {offers.filter(isForWant).map((offer) => (
        <OfferCard
          key={offer.vendorId}
          offer={offer}
          ask={{ ...want, qty: want.qty - want.got }}
          action={actionFor(offer)}
        />
      ))}
    </Sheet>
  );
}
