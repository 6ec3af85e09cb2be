import type { Deal } from '@card-show/core';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui';

interface Props extends Pick<ComponentProps<typeof Button>, 'kind' | 'size' | 'grow' | 'style'> {
  deal: Deal;
  onRate: (deal: Deal) => void;
}

/** Until a deal is over, it asks for no stars. */
export function RateButton({ deal, onRate, ...look }: Props): ReactElement {
  const { t } = useTranslation('deals');
  if (!deal.over && !deal.given.stars) {
    const spoken = t('outcome.saySpoken', { name: deal.partner.name });
    return (
      <Button
        size="small"
        {...look}
        kind="quiet"
        label={t('outcome.say')}
        spoken={spoken}
        onPress={() => onRate(deal)}
      />
    );
  }
  const verb = deal.given.stars ? 'change' : 'rate';
  return (
    <Button
      size="small"
      {...look}
      icon={deal.given.stars ? undefined : 'star'}
      label={t(verb)}
      spoken={t(`${verb}Name`, { name: deal.partner.name })}
      onPress={() => onRate(deal)}
    />
  );
}
