import { inLabelOrder, MAX_ASKED_QTY, type Deal, type DealLine, type DealSale, type StockItem } from '@card-show/core';
import type { ComponentProps } from 'react';

import { askedCard, type CardLine } from '../../../components/cards';
import { cardDetails, cardTitle, joinFacts } from '../../../lib/cardLabel';
import { askDetails, wishLabel } from '../../../lib/pingLabel';

/** A row of the pull list: one of the deal's lines, or other stock that the vendor has added. */
export interface PulledCard {
  /** An offer's id, or for other stock its item's. */
  id: string;
  isExtra: boolean;
  tile: Omit<ComponentProps<typeof CardLine>, 'children'>;
  name: string;
  facts: string;
  location?: string;
  price: number | null;
  /** How many a tick stands for, and how many there can be. */
  expected: number;
  max: number;
  /** How many are ticked. */
  qty: number;
  ended?: boolean;
}

export const linesByLocation = ({ lines }: Deal): DealLine[] => inLabelOrder(lines, ({ location }) => location);

/** What the collector is coming for, or says that they got. */
export const isToPull = ({ offer }: DealLine): boolean => offer.accepted && (!offer.ended || !!offer.gotIt);

function fromLine(line: DealLine): PulledCard {
  const { offerId, copy, qty, ended, gotIt } = line.offer;
  return {
    id: offerId,
    isExtra: false,
    tile: { card: askedCard(line, copy), variant: copy?.variant },
    name: cardTitle(line.card),
    facts: copy ? joinFacts(cardDetails(copy), wishLabel(copy)) : askDetails(line),
    location: line.location,
    price: line.price ?? line.offer.price,
    expected: qty,
    max: qty,
    qty: isToPull(line) ? qty : 0,
    ended: !!ended && !gotIt,
  };
}

const fromItem = (item: StockItem): PulledCard => ({
  id: item.id,
  isExtra: true,
  tile: { card: item, variant: item.variant },
  name: item.name,
  facts: joinFacts(cardDetails(item), wishLabel({ ...item, qty: 1 })),
  location: item.location ?? item.sku,
  price: item.price,
  expected: 1,
  max: Math.min(item.qty, MAX_ASKED_QTY),
  qty: 1,
});

/** `ticks` holds the counts that the vendor has changed. */
export const pulledCards = (deal: Deal, extras: StockItem[], ticks: Record<string, number>): PulledCard[] =>
  [...linesByLocation(deal).map(fromLine), ...extras.map(fromItem)].map((card) => ({
    ...card,
    qty: ticks[card.id] ?? card.qty,
  }));

export const asSale = (sold: PulledCard[]): Pick<DealSale, 'lines' | 'extras'> => ({
  lines: sold.flatMap(({ id, qty, isExtra }) => (isExtra ? [] : { offerId: id, qty })),
  extras: sold.flatMap(({ id, qty, isExtra }) => (isExtra ? { itemId: id, qty } : [])),
});
