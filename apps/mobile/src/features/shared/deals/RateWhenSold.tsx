import type { Deal } from '@card-show/core';
import type { ReactNode } from 'react';

import { space } from '../../../theme';
import { RateButton } from './RateButton';
import { useDealOn } from './useDealOn';

interface Props {
  pingId: string;
  onRate: (deal: Deal) => void;
  /** Shown until the card is sold. */
  children: ReactNode;
}

/** After a sale there is nothing to withdraw, and the buyer is still at the table. */
export function RateWhenSold({ pingId, onRate, children }: Props): ReactNode {
  const deal = useDealOn(pingId);
  if (!deal?.sale) return children;
  return (
    <RateButton grow size="huge" kind="secondary" style={{ paddingHorizontal: space.sm }} deal={deal} onRate={onRate} />
  );
}
