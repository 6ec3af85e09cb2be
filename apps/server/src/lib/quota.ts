/** How much of something, such as bytes or connections, each holder may have at one time. */
export class Quota {
  private readonly held = new Map<string, number>();

  constructor(private readonly limit: number) {}

  /** Returns the way to give it back, which does nothing a second time, or null if it would pass the limit. */
  take(holder: string, amount = 1): (() => void) | null {
    if ((this.held.get(holder) ?? 0) + amount > this.limit) return null;
    this.add(holder, amount);
    let isHeld = true;
    return () => {
      if (isHeld) this.add(holder, -amount);
      isHeld = false;
    };
  }

  private add(holder: string, amount: number): void {
    const total = (this.held.get(holder) ?? 0) + amount;
    if (total > 0) this.held.set(holder, total);
    else this.held.delete(holder);
  }
}
