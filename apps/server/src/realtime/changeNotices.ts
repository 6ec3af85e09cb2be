import type { Change } from '@card-show/core';

import type { Audience, ChangeNotice } from '../context/events';

/** The pause before a paced change is told again: half a second for a few hearers, and half a minute for 6,000. */
const PAUSE_MS = { least: 500, perHearer: 5, perHearerSlowly: 30 };

/** Gives each hearer one event for all the changes that come together, and holds back repeats of those that are paced. */
export class ChangeNotices<Hearer> {
  private readonly pauses = new Map<string, { timer: NodeJS.Timeout; heldBack?: ChangeNotice }>();

  constructor(
    private readonly hearersOf: (to: Audience[]) => Set<Hearer>,
    private readonly send: (hearers: Hearer[], changes: Change[]) => void,
    /** Called as each is told, also to nobody. */
    private readonly record?: (notice: ChangeNotice) => void,
  ) {}

  tell(notices: ChangeNotice[]): void {
    const changes: Change[] = [];
    const heard = new Map<Hearer, number[]>();
    for (const notice of notices) {
      const pause = notice.paced && this.pauses.get(JSON.stringify(notice));
      if (pause) {
        pause.heldBack = notice;
        continue;
      }
      this.record?.(notice);
      const hearers = this.hearersOf(notice.to);
      if (hearers.size === 0) continue;
      for (const hearer of hearers) heard.set(hearer, [...(heard.get(hearer) ?? []), changes.length]);
      changes.push(notice.paced ? this.startPause(notice, hearers.size) : notice.change);
    }
    this.sendInGroups(heard, changes);
  }

  /** Ends every pause now. */
  flush(): void {
    for (const key of [...this.pauses.keys()]) this.endPause(key);
  }

  /** Returns the change as it is to be told. A crowd spreads its fetching over the pause. */
  private startPause(notice: ChangeNotice, hearers: number): Change {
    const key = JSON.stringify(notice);
    const spreadMs = hearers * PAUSE_MS[notice.paced === 'slowly' ? 'perHearerSlowly' : 'perHearer'];
    this.pauses.set(key, { timer: setTimeout(() => this.endPause(key), Math.max(spreadMs, PAUSE_MS.least)).unref() });
    return spreadMs > PAUSE_MS.least ? { ...notice.change, spreadMs } : notice.change;
  }

  private endPause(key: string): void {
    const { timer, heldBack } = this.pauses.get(key) ?? {};
    clearTimeout(timer);
    this.pauses.delete(key);
    if (heldBack) this.tell([heldBack]);
  }

  /** Those who hear the same changes share one event. */
  private sendInGroups(heard: Map<Hearer, number[]>, changes: Change[]): void {
    const groups = new Map<string, { hearers: Hearer[]; changes: Change[] }>();
    for (const [hearer, places] of heard) {
      const group = groups.get(places.join());
      if (group) group.hearers.push(hearer);
      else groups.set(places.join(), { hearers: [hearer], changes: changes.filter((_, at) => places.includes(at)) });
    }
    for (const group of groups.values()) this.send(group.hearers, group.changes);
  }
}
