const LOT =
  /\b(?:lots?|bundle|playset|mystery (?:pack|box|bag)|repack|(?:you|u)[ -]?(?:pick|choose)|(?:pick|choose|complete) (?:your|a|from)|(?:complete|team|factory) set|set of|x ?[2-9]\d*|[2-9]\d* ?x|\d{1,3} cards|(?:hobby|blaster|wax|booster) (?:box|pack))\b/i;

/** Whether a title sells something other than one card. */
export const isLot = (title: string): boolean => LOT.test(title);

export interface Span {
  start: number;
  end: number;
}

/** Every run of at most `longest` words, the longer ones first. */
export function spansOf(words: readonly unknown[], longest: number): Span[] {
  const spans: Span[] = [];
  for (let length = Math.min(longest, words.length); length > 0; length--) {
    for (let start = 0; start + length <= words.length; start++) spans.push({ start, end: start + length });
  }
  return spans;
}
