import { useRef, useState } from 'react';

import { showFailure } from '../components/ui/basics';
import { toProblem, type Problem } from '../lib/problem/basics';

interface Task<Args extends unknown[]> {
  /** Never rejects. Resolves with whether it worked, and ignores a second tap while busy. */
  run(...args: Args): Promise<boolean>;
  busy: boolean;
  problem: Problem | undefined;
}

/** The state of a button that does something slow. A failure is a toast, unless the caller shows `problem` inline. */
export function useTask<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
  { inline = false } = {},
): Task<Args> {
  const running = useRef(false);
  const [state, setState] = useState<{ busy: boolean; problem?: Problem }>({ busy: false });

  async function run(...args: Args): Promise<boolean> {
    if (running.current) return false;
    running.current = true;
    setState({ busy: true });
    try {
      await work(...args);
      setState({ busy: false });
      return true;
    } catch (thrown) {
      setState({ busy: false, problem: toProblem(thrown) });
      if (!inline) showFailure(thrown);
      return false;
    } finally {
      running.current = false;
    }
  }

  return { run, busy: state.busy, problem: state.problem };
}
