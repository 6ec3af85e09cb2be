import { accountRoutes, dealRoutes, type Deal } from '@card-show/core';

import type { Cast, TestShow } from './cast';
import type { Person } from './person';

/** A collector and a vendor at one show, with the steps from a ping to a rating. */
export class Pair {
  constructor(
    readonly show: TestShow,
    readonly collector: Person,
    readonly vendor: Person,
    readonly cardId: string,
  ) {}

  /** Sam and Mint Corner, at table B12 of a new show unless one is given. */
  static async meet(cast: Cast, at?: TestShow): Promise<Pair> {
    const show = at ?? (await cast.show());
    const collector = await cast.collector(show);
    const vendor = await cast.vendor(show, { table: 'B12' });
    return new Pair(show, collector, vendor, (await cast.card(collector, show)).id);
  }

  /** A live ping that the vendor has answered "have". */
  async answered(price: number | null = 40): Promise<string> {
    const { id: pingId } = await this.collector.ping(this.show.id, this.cardId);
    await this.vendor.send('ping:answer', { pingId, answer: 'have', price });
    return pingId;
  }

  async accept(pingId: string): Promise<string> {
    await this.collector.send('ping:accept', { pingId, vendorId: this.vendor.id });
    return pingId;
  }

  /** Deals whose pings are closed again, so that they leave room for more. Returns the pings' ids, oldest first. */
  async deals(count: number, price: number | null = 40): Promise<string[]> {
    const pingIds: string[] = [];
    while (pingIds.length < count) {
      const pingId = await this.accept(await this.answered(price));
      await this.collector.send('ping:close', { pingId });
      pingIds.push(pingId);
    }
    return pingIds;
  }

  async deal(price?: number | null): Promise<string> {
    return (await this.deals(1, price))[0]!;
  }

  rate(by: Person, pingId: string, stars: number): Promise<Deal> {
    return by.call(dealRoutes.rate, { params: { id: pingId, vendorId: this.vendor.id }, body: { stars } });
  }
}

export const xpOf = async (person: Person): Promise<number> => (await person.call(accountRoutes.me)).xp;
