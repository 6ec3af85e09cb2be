import type { CandidateSearch } from './queries/candidates';
import type { Target } from './rules/target';

/** The narrowest look-up that finds every item that can match one of these. */
export function whereToLook(targets: Target[]): CandidateSearch {
  const search: CandidateSearch = { cardIds: [], ambiguousNames: [], unresolvedNames: [], names: [] };
  for (const { card, listed, printingIds, nameHashes } of targets) {
    if (listed) {
      search.cardIds.push(card.id);
      search.ambiguousNames.push(...nameHashes);
    } else if (printingIds) {
      search.cardIds.push(...printingIds);
      search.unresolvedNames.push(...nameHashes);
    } else search.names.push(...nameHashes);
  }
  return { ...search, unresolvedNames: search.unresolvedNames.filter((name) => !search.names.includes(name)) };
}
