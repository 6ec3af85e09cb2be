import { askedGrading, type Category, type Grade } from '@card-show/core';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useMemo, useState } from 'react';

import { useInView } from '../../../hooks/inView';
import { useAppDispatch } from '../../../hooks/store';
import { toProblem, type Problem } from '../../../lib/problem';
import { useSearchCardsInfiniteQuery } from '../../../store/endpoints/catalog';
import { searchMade, type RecentSearch } from '../../../store/searchHistory';
import { resultRows, type ResultRow } from './resultRows';

const TYPING_PAUSE_MS = 200;

export interface CardSearchState extends RecentSearch {
  setText(text: string): void;
  setCategory(category: Category | null): void;
  /** Searches at once, without waiting for a pause in the typing. */
  run(search: RecentSearch): void;
  /** Adds what is typed to the history. */
  remember(): void;
  /** The slab that the text names, such as PSA 10. */
  grade: Grade | null;
  status: 'idle' | 'loading' | 'failed' | 'found';
  /** The last results stay while the next ones load. */
  rows: ResultRow[];
  approximate: boolean;
  busy: boolean;
  problem: Problem | undefined;
  retry(): void;
  loadMore: (() => void) | undefined;
}

export function useCardSearch(showId: string | undefined, firstText = ''): CardSearchState {
  const dispatch = useAppDispatch();
  const [text, setText] = useState(firstText);
  const [category, setCategory] = useState<Category | null>(null);
  const [searched, setSearched] = useState(firstText);
  const typed = text.trim();
  useEffect(() => {
    const timer = setTimeout(() => setSearched(typed), typed ? TYPING_PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [typed]);

  useInView('showStock');
  const query = useSearchCardsInfiniteQuery(
    searched ? { showId, q: searched, category: category ?? undefined } : skipToken,
  );
  const problem = query.error && !query.isFetching ? toProblem(query.error) : undefined;
  const busy = query.isFetching || searched !== typed;
  const pages = typed && searched ? (problem ? query.currentData : query.data)?.pages : undefined;
  const rows = useMemo(() => resultRows(pages?.flatMap(({ cards }) => cards) ?? []), [pages]);

  function status(): CardSearchState['status'] {
    if (!typed) return 'idle';
    if (rows.length > 0) return 'found';
    if (busy) return 'loading';
    return problem ? 'failed' : 'found';
  }

  return {
    text,
    category,
    setText,
    setCategory,
    run(search) {
      setText(search.text);
      setSearched(search.text.trim());
      setCategory(search.category);
    },
    remember: () => void dispatch(searchMade({ text: typed, category })),
    grade: askedGrading(typed).grade,
    status: status(),
    rows,
    approximate: pages?.[0]?.approximate ?? false,
    busy,
    problem,
    retry: () => void query.refetch(),
    loadMore: query.hasNextPage ? () => void (busy || query.fetchNextPage()) : undefined,
  };
}
