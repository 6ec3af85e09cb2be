import type { PingResponse } from '@card-show/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Inline, Tag, Text } from '../../../components/ui';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { formatMoney } from '../../../lib/format';
import { acceptOffer } from '../../../store/pings/acceptances';
import { selectCurrency } from '../../../store/pings/sentSelectors';
import { describeOutcome } from '../../shared/deals/describeDeal';
import { useDealOn } from '../../shared/deals/useDealOn';

export interface AcceptanceProps {
  response: PingResponse;
  /** Whether the collector is coming, where the server has yet to hear what they last chose. */
  untold: boolean | undefined;
  /** The ping is closed, so an accepted answer is no longer a walk in progress. */
  closed: boolean;
  /** False once the collector has left the show. */
  reachable: boolean;
}

/** What the vendor knows of the collector's plans, and the way to change them. */
export function Acceptance({ response, untold, closed, reachable }: AcceptanceProps): ReactElement | null {
  const { t } = useTranslation('pings');
  const dispatch = useAppDispatch();
  const currency = useAppSelector(selectCurrency);
  const { pingId, vendorId, businessName, accepted, acceptedPrice, price } = response;
  const deal = useDealOn(accepted && pingId, vendorId);
  const fellThrough = deal && deal.outcome?.kind !== 'sold' && describeOutcome(deal);

  if (response.sold) return <Tag tone="good" icon="checkmark" label={t('answer.bought')} />;
  if (fellThrough) return <Tag label={fellThrough} />;
  if (!(untold ?? accepted))
    return accepted ? <Tag tone="caution" icon="time-outline" label={t('answer.untoldTakeBack')} /> : null;
  return (
    <>
      {acceptedPrice != null && acceptedPrice !== price && (
        <Text size="detail" tone="caution">
          {t('answer.acceptedAt', { price: formatMoney(acceptedPrice, currency) })}
        </Text>
      )}
      <Inline spread wrap>
        <Inline style={{ flexShrink: 1 }}>
          {accepted ? (
            <Tag tone="good" icon={closed ? 'checkmark' : 'walk'} label={t(closed ? 'answer.chosen' : 'answer.told')} />
          ) : (
            <Tag tone="caution" icon="time-outline" label={t('answer.untold')} />
          )}
        </Inline>
        {reachable && !deal?.given.stars && (
          <Button
            kind="quiet"
            size="small"
            label={t('answer.takeBack')}
            spoken={t('answer.takeBackSpoken', { vendor: businessName })}
            onPress={() => dispatch(acceptOffer.queue({ pingId, vendorId, takeBack: true }))}
          />
        )}
      </Inline>
    </>
  );
}
