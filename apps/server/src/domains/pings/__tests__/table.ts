import {
  autoAnswerRoutes,
  dealRoutes,
  inventoryRoutes,
  offerRoutes,
  pingRoutes,
  type AutoAnswer,
  type FoundCard,
  type IncomingPing,
  type SentPing,
} from '@card-show/core';

import type { Person, TestServer, TestShow } from '../../../testing';
import { giveStock } from '../../../testing/stock';

export const PLAYED = { condition: 'Heavily Played', price: 40 };
export const MINT = { condition: 'Near Mint', price: 200 };

/** One collector's ping for the table's card. */
export class Asker {
  constructor(
    readonly table: Table,
    readonly person: Person,
    readonly pingId: string,
  ) {}

  async ping() {
    const { pings } = await this.person.call(pingRoutes.list, {
      params: { id: this.table.show.id },
      query: { role: 'collector' },
    });
    return pings.find(({ id }) => id === this.pingId) as SentPing;
  }
  offer = async () => (await this.ping()).responses.find(({ vendorId }) => vendorId === this.table.vendor.id);
  accept = () => this.person.send('ping:accept', { pingId: this.pingId, vendorId: this.table.vendor.id });
  takeBack = () => this.person.send('ping:take-back', { pingId: this.pingId, vendorId: this.table.vendor.id });
  close = (gotIt?: boolean) => this.person.send('ping:close', { pingId: this.pingId, gotIt });
  leave = () => this.person.send('show:leave', { showId: this.table.show.id });
}

/** A vendor at a show of their own, with some copies of one card. */
export class Table {
  private constructor(
    readonly server: TestServer,
    readonly show: TestShow,
    readonly vendor: Person,
    readonly card: FoundCard,
  ) {}

  static async open(server: TestServer, rows: object[], at?: TestShow) {
    const show = at ?? (await server.show());
    const vendor = await server.vendor(show, { table: 'B12' });
    const card = await server.card(vendor, show);
    if (rows.length > 0) await giveStock(server.ctx, vendor, card, ...rows);
    return new Table(server, show, vendor, card);
  }

  async ask(terms: object = {}, by?: Person) {
    const person = await this.server.collector(this.show, { person: by });
    return new Asker(this, person, (await person.ping(this.show.id, this.card.id, terms)).id);
  }

  async incoming({ pingId }: Asker) {
    const { pings } = await this.vendor.call(pingRoutes.list, {
      params: { id: this.show.id },
      query: { role: 'vendor' },
    });
    return pings.find(({ id }) => id === pingId) as IncomingPing;
  }
  setAuto = (settings: Partial<AutoAnswer> = {}) =>
    this.vendor.call(autoAnswerRoutes.set, { body: { on: true, ...settings } });
  setAway = (away: boolean) =>
    this.vendor.call(autoAnswerRoutes.setAway, { params: { id: this.show.id }, body: { away } });
  have = ({ pingId }: Asker, terms: object = {}) =>
    this.vendor.send('ping:answer', { pingId, answer: 'have', ...terms });
  withdraw = ({ pingId }: Asker) => this.vendor.send('ping:withdraw', { pingId });
  hold = ({ pingId: id }: Asker, held = true) =>
    this.vendor.call(offerRoutes.holdOnPing, { params: { id }, body: { held } });
  sell = ({ pingId: id }: Asker, sold = true) =>
    this.vendor.call(dealRoutes.setSold, { params: { id }, body: { sold } });
  mute = ({ person: { id } }: Asker, muted = true) =>
    this.vendor.call(offerRoutes.setMuted, { params: { id }, body: { muted } });
  items = async () => (await this.vendor.call(inventoryRoutes.items, { query: {} })).items;
  visits = async () => (await this.vendor.call(dealRoutes.visits, { params: { id: this.show.id } })).deals;
}
