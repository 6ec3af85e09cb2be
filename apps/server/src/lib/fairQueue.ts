/**
 * A queue in which groups take turns, so that one with many items delays only itself.
 * A path names an item's group, from the widest inwards, and groups take turns at each level.
 */
export class FairQueue<Item> {
  size = 0;
  private readonly items: Item[] = [];
  /** In the order of their turns. */
  private readonly groups = new Map<string, FairQueue<Item>>();

  add([name, ...rest]: readonly string[], item: Item): void {
    this.size += 1;
    if (name === undefined) return void this.items.push(item);
    const group = this.groups.get(name) ?? new FairQueue<Item>();
    this.groups.set(name, group);
    group.add(rest, item);
  }

  takeNext(): Item | undefined {
    if (this.size === 0) return undefined;
    this.size -= 1;
    const [first] = this.groups;
    if (!first) return this.items.shift();
    const [name, group] = first;
    this.groups.delete(name);
    if (group.size > 1) this.groups.set(name, group);
    return group.takeNext();
  }

  /** Takes the newest item of the largest group. */
  takeSurplus(): Item | undefined {
    if (this.size === 0) return undefined;
    this.size -= 1;
    if (this.groups.size === 0) return this.items.pop();
    const [name, group] = [...this.groups].reduce((largest, next) =>
      next[1].size >= largest[1].size ? next : largest,
    );
    if (group.size === 1) this.groups.delete(name);
    return group.takeSurplus();
  }
}
