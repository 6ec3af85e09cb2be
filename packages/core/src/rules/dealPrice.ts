const cents = (amount: number): number => Math.round(amount * 100);

/** Null unless every line has a price. */
export function sumOfPrices(prices: (number | null)[]): number | null {
  return prices.every((price) => price !== null) ? prices.reduce((sum, price) => sum + cents(price), 0) / 100 : null;
}

/**
 * Divides one price paid among a deal's lines, so that the shares add up to the cent: in proportion to the lines'
 * prices, or evenly if one has none.
 */
export function sharePrice(paid: number, prices: (number | null)[]): number[] {
  const isPriced = !!sumOfPrices(prices);
  const weights = prices.map((price) => (isPriced ? cents(price ?? 0) : 1));
  let weightLeft = weights.reduce((sum, weight) => sum + weight, 0);
  let centsLeft = cents(paid);
  return weights.map((weight) => {
    const share = weight && Math.round(centsLeft * (weight / weightLeft));
    weightLeft -= weight;
    centsLeft -= share;
    return share / 100;
  });
}
