import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { accountRoutes, dealRoutes, inventoryRoutes, pingRoutes } from '@card-show/core';
import { expect } from 'vitest';

import { Cast, Refused, type Person, type TestShow } from '../../apps/server/src/testing';

const WORTH_RETRYING = ['SERVER_ERROR', 'UNAVAILABLE', 'IMPORTS_BUSY'];

interface Deal {
  vendor: Person;
  collector: Person;
  pingId: string;
  price: number;
}

interface Booth {
  vendor: Person;
  /** Everything here was acknowledged. */
  deals: Deal[];
  listKey?: number;
}

/**
 * Vendors and collectors who go through whole deals again and again, repeating each step until it is acknowledged.
 * A step that was acknowledged and then lost makes the next one fail.
 */
export class Trading {
  retries = 0;
  private booths: Booth[] = [];
  private loops: Promise<void>[] = [];
  private isOpen = true;
  private show!: TestShow;
  private cardId = '';

  /** `address` picks the server for each attempt, by role. */
  constructor(private readonly address: (role: 'vendor' | 'collector') => string) {}

  get deals(): number {
    return this.dealsSoFar().length;
  }

  dealsSoFar(): Deal[] {
    return this.booths.flatMap(({ deals }) => deals);
  }

  async start(booths = 4): Promise<this> {
    const cast = new Cast(this.address('vendor'));
    this.show = await cast.show();
    for (let n = 0; n < booths; n += 1)
      this.booths.push({ vendor: await cast.vendor(this.show, { table: `T${n}` }), deals: [] });
    this.cardId = (await cast.card(this.booths[0]!.vendor, this.show)).id;
    this.show.organizer.socket!.close();
    this.loops = this.booths.map(async (booth) => {
      while (this.isOpen) await this.trade(booth);
    });
    return this;
  }

  /** Waits for more deals to go through, or throws what stopped them. */
  async progress(deals = 1): Promise<void> {
    for (const target = this.deals + deals; this.deals < target;) await Promise.race([sleep(10), ...this.loops]);
  }

  /** Stops, and holds what the server has against what it acknowledged. */
  async finishAndAudit(): Promise<void> {
    this.isOpen = false;
    await Promise.all(this.loops);
    for (const { vendor, deals, listKey } of this.booths) {
      const { me, standing, stock } = await this.insist('vendor', vendor, async () => ({
        me: await vendor.call(accountRoutes.me),
        standing: await vendor.call(dealRoutes.standing),
        stock: await vendor.call(inventoryRoutes.current),
      }));
      expect([me.xp, standing.vendor.spread, stock.lists[0]?.key]).toEqual([
        20 * deals.length,
        [0, 0, 0, 0, deals.length],
        listKey,
      ]);
      vendor.socket!.close();

      for (const deal of deals) await this.auditDeal(deal);
    }
  }

  async auditDeal({ vendor, collector, pingId, price }: Deal): Promise<void> {
    const { xp } = await this.insist('collector', collector, () => collector.call(accountRoutes.me));
    expect([xp, await this.pingsOf(collector)]).toMatchObject([
      15,
      [{ id: pingId, status: 'closed', responses: [{ vendorId: vendor.id, price, accepted: true }] }],
    ]);
    collector.socket!.close();
  }

  private async pingsOf(collector: Person) {
    const read = () => collector.call(pingRoutes.list, { params: this.show, query: { role: 'collector' } });
    return (await this.insist('collector', collector, read)).pings;
  }

  private async trade(booth: Booth): Promise<void> {
    const { vendor } = booth;
    const [pingId, email, price] = [randomUUID(), `${randomUUID()}@example.com`, booth.deals.length + 1];
    const collector = await this.insist('collector', null, () => new Cast(this.address('collector')).person({ email }));
    const asCollector = (step: () => Promise<unknown>) => this.insist('collector', collector, step);

    await asCollector(() => collector.send('show:join', { code: this.show.code, role: 'collector' }));
    await asCollector(() => collector.ping(this.show.id, this.cardId, { id: pingId }));
    await this.insist('vendor', vendor, () => vendor.send('ping:answer', { pingId, answer: 'have', price }));
    await asCollector(() => collector.send('ping:accept', { pingId, vendorId: vendor.id }));
    const rate = (rater: Person, stars: number) =>
      rater.call(dealRoutes.rate, { params: { id: pingId, vendorId: vendor.id }, body: { stars } });
    await asCollector(() => rate(collector, 5));
    await this.insist('vendor', vendor, () => rate(vendor, 3));
    await asCollector(() => collector.send('ping:close', { pingId }));
    // Sent, answered, accepted, no longer on the way, and closed: five changes, each made once.
    expect(await this.pingsOf(collector)).toMatchObject([{ rev: 5 }]);
    if (booth.deals.length % 4 === 0) {
      const { lists } = await this.insist('vendor', vendor, () => vendor.call(inventoryRoutes.current));
      expect(lists[0]?.key).toBe(booth.listKey);
      booth.listKey = await this.insist('vendor', vendor, async () => {
        const params = await vendor.call(inventoryRoutes.upload, {
          file: `name,set,number,qty\nCharizard,Base Set,4,${price}`,
        });
        return (await vendor.call(inventoryRoutes.confirm, { params })).lists[0]?.key;
      });
    }
    booth.deals.push({ vendor, collector, pingId, price });
    collector.socket!.close();
  }

  private async insist<T>(role: 'vendor' | 'collector', person: Person | null, step: () => Promise<T>): Promise<T> {
    for (; ; this.retries += 1) {
      try {
        if (person && (!person.socket?.connected || person.url !== this.address(role))) {
          person.url = this.address(role);
          await person.connect();
        }
        return await step();
      } catch (error) {
        if (error instanceof Refused && !WORTH_RETRYING.includes(error.code)) throw error;
        await sleep(50);
      }
    }
  }
}
