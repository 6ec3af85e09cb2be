import type { IncomingPing } from '@card-show/core';

export type SharedPart = Omit<IncomingPing, 'match' | 'myAnswer'>;
export type OwnPart = Pick<IncomingPing, 'match' | 'myAnswer'>;

/** The same pings for many vendors, written as JSON once. Each vendor's copy only adds their matches and answers. */
export class PingList {
  private readonly entries: { id: string; collectorId: string; start: string; plain: string }[];

  constructor(pings: SharedPart[]) {
    this.entries = pings.map((ping) => {
      const start = `${JSON.stringify(ping).slice(0, -1)},`;
      return { id: ping.id, collectorId: ping.collector.id, start, plain: `${start}"match":null}` };
    });
  }

  /** A JSON list of `IncomingPing`, without the vendor's own pings. `own` is keyed by ping id. */
  jsonFor(vendorId: string | null, own?: Map<string, OwnPart>): string {
    const parts: string[] = [];
    for (const { id, collectorId, start, plain } of this.entries) {
      if (collectorId === vendorId) continue;
      const part = own?.get(id);
      parts.push(part ? start + JSON.stringify(part).slice(1) : plain);
    }
    return `[${parts.join(',')}]`;
  }
}

/** Each vendor's own parts of some pings. */
export class OwnParts extends Map<string, Map<string, OwnPart>> {
  add(vendorId: string, pingId: string, part: Partial<OwnPart>): void {
    const own = this.get(vendorId) ?? new Map<string, OwnPart>();
    this.set(vendorId, own.set(pingId, { match: null, ...own.get(pingId), ...part }));
  }
}
