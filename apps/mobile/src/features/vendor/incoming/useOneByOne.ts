import { startTransition, useEffect, useMemo, useState } from 'react';

import type { Row } from './arrange';

/** No more rows than this are drawn at the top of the list, so those further down cost nothing to add. */
const SCREENFUL = 12;

/**
 * Lets new rows into the list one render at a time. The list draws and measures all its rows in view
 * without yielding, so a whole screenful at once would freeze a slow phone.
 */
export function useOneByOne(rows: Row[]): Row[] {
  const [admitted, setAdmitted] = useState<ReadonlySet<string>>(new Set());
  const shown = useMemo(() => rows.filter(({ ping }) => admitted.has(ping.id)), [rows, admitted]);
  useEffect(() => {
    const next = rows.findIndex(({ ping }) => !admitted.has(ping.id));
    if (next < 0) return;
    const widened = rows.filter(({ ping }, at) => next >= SCREENFUL || at === next || admitted.has(ping.id));
    startTransition(() => setAdmitted(new Set(widened.map(({ ping }) => ping.id))));
  }, [rows, admitted]);
  return shown;
}
