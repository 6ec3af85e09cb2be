import type { Ask } from '@card-show/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui';
import { useAppDispatch } from '../../../hooks/store';
import { goTo } from '../../../lib/navigate';
import { setOutFor } from '../../../store/pings/acceptances';
import { OfferCard } from '../../shared/offers/OfferCard';
import { Acceptance, type AcceptanceProps } from './Acceptance';

interface Props extends AcceptanceProps {
  ask: Ask;
  /** The screen's main action is to go to this vendor. */
  leading: boolean;
}

export const AnswerCard = memo(function AnswerCard({ ask, leading, ...props }: Props): ReactElement {
  const { t } = useTranslation('pings');
  const dispatch = useAppDispatch();
  const { response, reachable, untold } = props;
  const { pingId, vendorId, businessName, price, table, accepted } = response;

  function navigate(): void {
    if (!(untold ?? accepted)) dispatch(setOutFor(response));
    goTo({ screen: 'ShowMap', params: { pingId, vendorId, ...(table && { tableId: table.id }) } });
  }

  const action = reachable && (
    <Button
      kind={leading ? 'primary' : 'secondary'}
      size="small"
      icon="navigate"
      label={t('answer.navigate')}
      spoken={t('answer.navigateSpoken', { vendor: businessName })}
      meaning={price ?? 'no price'}
      onPress={navigate}
    />
  );
  return (
    <OfferCard offer={response} ask={ask} action={action}>
      <Acceptance {...props} />
    </OfferCard>
  );
});
