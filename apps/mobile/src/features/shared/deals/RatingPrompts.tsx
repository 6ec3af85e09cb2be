import type { Deal } from '@card-show/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Inline, Notice, Panel, Stack, Text } from '../../../components/ui';
import { useInView } from '../../../hooks/inView';
import { useDealsOfPingQuery } from '../../../store/endpoints/deals';
import { describeOffer, describeOutcome } from './describeDeal';
import { RateButton } from './RateButton';
import { StarSheet } from './StarSheet';
import { useRatingWindow } from './useRatingWindow';
import { Verdicts } from './Verdicts';

interface Props {
  pingId: string;
  /** Rating is the screen's main action. */
  leading: boolean;
}

/** A line for each vendor whom the collector has set out for. It asks for stars only once that deal is over. */
export function RatingPrompts({ pingId, leading }: Props): ReactElement {
  useInView('dealPartners');
  const { currentData } = useDealsOfPingQuery({ params: { id: pingId } });
  const [rating, setRating] = useState<Deal>();
  return (
    <>
      {currentData?.deals.map((deal) => (
        <Prompt key={deal.id} deal={deal} leading={leading} onRate={setRating} />
      ))}
      {rating && <StarSheet deal={rating} onClose={() => setRating(undefined)} />}
    </>
  );
}

function Prompt({
  deal,
  leading,
  onRate,
}: Pick<Props, 'leading'> & { deal: Deal; onRate: (deal: Deal) => void }): ReactElement | null {
  const { t } = useTranslation('deals');
  const { open } = useRatingWindow(deal);
  const { stars } = deal.given;
  if (!open && !stars) return null;
  const { name } = deal.partner;
  const outcome = describeOutcome(deal);
  const offerNews = !outcome && <Notice tone="caution" icon="swap-horizontal" message={describeOffer(deal)} />;
  if (!deal.over && !stars) {
    return (
      <>
        {offerNews}
        <Button kind="quiet" size="small" label={t('outcome.notBought', { name })} onPress={() => onRate(deal)} />
      </>
    );
  }
  return (
    <Panel testID="rating-prompt" gap="sm">
      <Inline>
        <Stack gap="xs" grow>
          <Text>{t(stars ? 'prompt.rated' : 'prompt.ask', { name })}</Text>
          {!!outcome && (
            <Text size="detail" tone="soft">
              {outcome}
            </Text>
          )}
        </Stack>
        {open && (
          <RateButton
            kind={leading && !stars ? 'primary' : 'quiet'}
            style={{ maxWidth: '50%' }}
            deal={deal}
            onRate={onRate}
          />
        )}
      </Inline>
      {offerNews}
      <Verdicts deal={deal} />
    </Panel>
  );
}
