import { UNSPACED_SCRIPT } from './terms';

/** The terms of an index in sorted order, which makes them a trie: terms that share a prefix are neighbours. */
export class Vocabulary {
  /** For each term, how many characters it shares with the one before. */
  private readonly shared: Uint8Array;
  /** For each term, the next one that shares fewer characters with its predecessor than this one does. */
  private readonly nextBranch: Uint32Array;
  private readonly unspaced: number[] = [];

  constructor(readonly terms: string[]) {
    this.shared = new Uint8Array(terms.length + 1);
    this.nextBranch = new Uint32Array(terms.length).fill(terms.length);
    const open: number[] = [];
    terms.forEach((term, id) => {
      const before = terms[id - 1] ?? '';
      let length = 0;
      while (length < Math.min(term.length, 255) && term[length] === before[length]) length++;
      this.shared[id] = length;
      while (open.length > 0 && this.sharedAt(open.at(-1) as number) > length)
        this.nextBranch[open.pop() as number] = id;
      open.push(id);
      if (UNSPACED_SCRIPT.test(term)) this.unspaced.push(id);
    });
  }

  private sharedAt(id: number): number {
    return this.shared[id] as number;
  }

  /** The first term after `id` that does not start with the same `length` characters. */
  private pastPrefix(id: number, length: number): number {
    let next = id + 1;
    while (this.sharedAt(next) >= length) next = this.nextBranch[next] as number;
    return next;
  }

  /** The ids of the terms that start with `prefix`, from the first up to the second. An equal term comes first. */
  startingWith(prefix: string): [from: number, to: number] {
    let low = 0;
    for (let high = this.terms.length; low < high;) {
      const middle = (low + high) >>> 1;
      if ((this.terms[middle] as string) < prefix) low = middle + 1;
      else high = middle;
    }
    return [low, this.terms[low]?.startsWith(prefix) ? this.pastPrefix(low, prefix.length) : low];
  }

  idOf(text: string): number | undefined {
    const [id] = this.startingWith(text);
    return this.terms[id] === text ? id : undefined;
  }

  /** The Chinese, Japanese and Korean terms that have `text` anywhere inside. */
  containing(text: string): number[] {
    return this.unspaced.filter((id) => (this.terms[id] as string).includes(text));
  }

  /**
   * Visits the terms that are within `maxEdits` of `word`, or that start within one edit of it. An edit adds, drops,
   * changes or swaps letters. The edit-distance table is kept from one term to the next as far as they share a prefix,
   * and a prefix that is already too far skips all its terms.
   */
  near(word: string, maxEdits: number, visit: (id: number, edits: number, whole: boolean) => void): void {
    const width = word.length + 1;
    const deepest = word.length + maxEdits + 1;
    const table = new Uint8Array((deepest + 1) * width).fill(maxEdits + 1);
    for (let column = 0; column < width; column++) table[column] = column;
    const editsAt = (depth: number): number => table[depth * width + word.length] as number;

    for (let id = 0; id < this.terms.length;) {
      const term = this.terms[id] as string;
      let depth = this.sharedAt(id);
      let reachable = true;
      while (reachable && depth < term.length) reachable = fillRow(table, word, term, ++depth, maxEdits) <= maxEdits;

      const next = reachable ? id + 1 : this.pastPrefix(id, depth);
      let startsNear = false;
      for (let cut = Math.max(word.length - 1, 0); cut <= depth; cut++) startsNear ||= editsAt(cut) <= 1;
      if (reachable && editsAt(depth) <= maxEdits) visit(id, editsAt(depth), true);
      else if (startsNear) for (let longer = id; longer < next; longer++) visit(longer, 1, false);
      id = next;
    }
  }
}

/**
 * Fills in the distances from the first `depth` letters of `term` to the prefixes of `word`, and returns the least.
 * Prefixes that differ from it in length by more than `maxEdits` are too far anyway, and keep their first value.
 */
function fillRow(table: Uint8Array, word: string, term: string, depth: number, maxEdits: number): number {
  const width = word.length + 1;
  const row = depth * width;
  const letter = term.charCodeAt(depth - 1);
  const previous = depth > 1 ? term.charCodeAt(depth - 2) : -1;
  let least = (table[row] = depth);
  const last = Math.min(word.length, depth + maxEdits);
  for (let column = Math.max(1, depth - maxEdits); column <= last; column++) {
    const typed = word.charCodeAt(column - 1);
    const at = row + column;
    let edits = Math.min(
      (table[at - 1] as number) + 1,
      (table[at - width] as number) + 1,
      (table[at - width - 1] as number) + (typed === letter ? 0 : 1),
    );
    if (column > 1 && typed === previous && word.charCodeAt(column - 2) === letter) {
      edits = Math.min(edits, (table[at - 2 * width - 2] as number) + 1);
    }
    table[at] = edits;
    if (edits < least) least = edits;
  }
  return least;
}
