/** What the planner needs to know of an offer. A want has at most one from each vendor. */
export interface Choosable {
  wantId: string;
  vendorId: string;
  /** For each copy. Null is "ask at the table", which is taken last. */
  price: number | null;
  qty: number;
}

export const WALK_GOALS = ['cheapest', 'fewestTables'] as const;
export type WalkGoal = (typeof WALK_GOALS)[number];

export interface Choice<Offer extends Choosable> {
  goal: WalkGoal;
  /** Copies to find, by want. */
  needs: ReadonlyMap<string, number>;
  offers: readonly Offer[];
  /** By want, the vendor whose offer the collector picked. */
  swaps?: Readonly<Record<string, string>>;
  /** The vendors of the plan that the collector has seen, in order. It is kept unless another is better. */
  before?: readonly string[];
}

interface Need<Offer> {
  qty: number;
  /** The collector's pick, then the cheapest. */
  offers: Offer[];
  picked?: Offer;
}

/** Above any price, and small enough to add up. */
const UNPRICED = 1e10;
const costOf = ({ price }: Pick<Choosable, 'price'>): number => price ?? UNPRICED;

export const cheapestFirst = (a: Pick<Choosable, 'price'>, b: Pick<Choosable, 'price'>): number =>
  costOf(a) - costOf(b);

const copiesIn = (offers: Choosable[]): number => offers.reduce((sum, { qty }) => sum + qty, 0);

/** Each need is cut to what the hall has. */
function needsOf<Offer extends Choosable>({ needs, offers, swaps = {} }: Choice<Offer>): Need<Offer>[] {
  const byWant = new Map([...needs.keys()].map((wantId) => [wantId, [] as Offer[]]));
  for (const offer of offers) byWant.get(offer.wantId)?.push(offer);
  return [...byWant].flatMap(([wantId, own]) => {
    const picked = own.find(({ vendorId }) => vendorId === swaps[wantId]);
    own.sort((a, b) => Number(b === picked) - Number(a === picked) || cheapestFirst(a, b));
    const qty = Math.min(needs.get(wantId) ?? 0, copiesIn(own));
    return qty > 0 ? { qty, offers: own, picked } : [];
  });
}

/** The first offers that fill a need, each cut to the copies taken from it. */
function fill<Offer extends Choosable>({ qty, offers }: Need<Offer>): Offer[] {
  let left = qty;
  return offers.flatMap((offer) => {
    const taken = Math.min(left, offer.qty);
    left -= taken;
    return taken > 0 ? { ...offer, qty: taken } : [];
  });
}

/** Splits a need into the offers that must be taken, and the rest, where there is a choice that costs the goal nothing. */
function narrow<Offer extends Choosable>(need: Need<Offer>, goal: WalkGoal): Need<Offer>[] {
  const taken = fill(need);
  const dearest = Math.max(...taken.slice(need.picked ? 1 : 0).map(costOf));
  const settled = taken.filter(
    (offer) => offer.vendorId === need.picked?.vendorId || (goal === 'cheapest' && costOf(offer) < dearest),
  );
  const open = need.offers.slice(settled.length).filter((offer) => goal !== 'cheapest' || costOf(offer) === dearest);
  return [
    ...settled.map((offer) => ({ qty: offer.qty, offers: [offer] })),
    { qty: need.qty - copiesIn(settled), offers: open },
  ].filter(({ qty }) => qty > 0);
}

/** What one vendor can give toward one need. `missing` is shared by all who can, and goes below zero with copies to spare. */
interface Supply {
  gap: { missing: number };
  qty: number;
  /** What each copy costs above the cheapest. */
  premium: number;
}

/** A small set of vendors who can fill every need: `first`, those who cannot be done without, then whoever adds most. */
function fewVendors(needs: Need<Choosable>[], first: readonly string[]): Set<string> {
  const supplies = new Map<string, Supply[]>();
  const essential: string[] = [];
  for (const { qty, offers } of needs) {
    const gap = { missing: qty };
    const [lowest, spare] = [Math.min(...offers.map(costOf)), copiesIn(offers) - qty];
    for (const offer of offers) {
      const supply = { gap, qty: offer.qty, premium: costOf(offer) - lowest };
      supplies.set(offer.vendorId, [...(supplies.get(offer.vendorId) ?? []), supply]);
      if (offer.qty > spare) essential.push(offer.vendorId);
    }
  }

  const chosen = new Set<string>();
  function choose(vendorId: string): void {
    if (chosen.has(vendorId)) return;
    chosen.add(vendorId);
    for (const { gap, qty } of supplies.get(vendorId) ?? []) gap.missing -= qty;
  }
  [...first, ...essential].forEach(choose);
  for (let next = mostUseful(supplies, chosen); next; next = mostUseful(supplies, chosen)) choose(next);

  // Later choices can make an earlier one needless.
  for (const vendorId of [...chosen].reverse()) {
    const own = supplies.get(vendorId) ?? [];
    if (own.some(({ gap, qty }) => gap.missing + qty > 0)) continue;
    chosen.delete(vendorId);
    for (const { gap, qty } of own) gap.missing += qty;
  }
  return chosen;
}

/** Of the vendors not yet chosen, the one with the most missing copies, and of several such the cheapest. */
function mostUseful(supplies: Map<string, Supply[]>, chosen: Set<string>): string | undefined {
  let best: { vendorId?: string; copies: number; cost: number } = { copies: 0, cost: 0 };
  supplies.forEach((own, vendorId) => {
    if (chosen.has(vendorId)) return;
    let copies = 0;
    let cost = 0;
    for (const { gap, qty, premium } of own) {
      if (gap.missing <= 0) continue;
      const useful = Math.min(gap.missing, qty);
      copies += useful;
      cost += useful * premium;
    }
    if (copies > best.copies || (copies === best.copies && cost < best.cost)) best = { vendorId, copies, cost };
  });
  return best.vendorId;
}

/** The offers to take, each cut to the copies to buy. Both goals get every copy that can be had. */
export function chooseOffers<Offer extends Choosable>(choice: Choice<Offer>): Offer[] {
  const needs = needsOf(choice).flatMap((need) => narrow(need, choice.goal));
  const fresh = fewVendors(needs, []);
  const kept = choice.before?.length ? fewVendors(needs, choice.before) : fresh;
  const vendors = kept.size <= fresh.size ? kept : fresh;
  return needs.flatMap(({ qty, offers }) =>
    fill({ qty, offers: offers.filter(({ vendorId }) => vendors.has(vendorId)) }),
  );
}
