/** Each megabyte counts as arriving a minute later, so a stream of small files cannot hold a large one back for ever. */
const MS_PER_BYTE = 0.06;

export interface Turn {
  bytes: number;
  /** Hears how many are ahead whenever that changes, and 0 when its wait is over. */
  onPlace?: (ahead: number) => void;
}

interface Waiter extends Turn {
  due: number;
  ahead: number;
  start(): void;
}

/** Works on one file at a time, and takes the smaller ones first. */
export class SmallestFirst {
  /** The first is being worked on. */
  private readonly line: Waiter[] = [];

  async run<T>(turn: Turn, work: () => Promise<T>): Promise<T> {
    await new Promise<void>((start) => {
      const due = performance.now() + turn.bytes * MS_PER_BYTE;
      const overtaken = this.line.findIndex((other, at) => at > 0 && other.due > due);
      this.line.splice(overtaken < 0 ? this.line.length : overtaken, 0, { ...turn, due, ahead: 0, start });
      this.moveUp();
    });
    try {
      return await work();
    } finally {
      this.line.shift();
      this.moveUp();
    }
  }

  private moveUp(): void {
    this.line[0]?.start();
    this.line.forEach((waiter, ahead) => {
      if (waiter.ahead !== ahead) waiter.onPlace?.(ahead);
      waiter.ahead = ahead;
    });
  }
}
