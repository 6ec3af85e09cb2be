import type { StartedStore } from '../../store/createStore';
import type { RootState } from '../../store/types';

/** Calls `onChange` with a value from the store: once the stored state is back, and then whenever it changes. */
export function follow<T>(
  { store, restored }: StartedStore,
  select: (state: RootState) => T,
  onChange: (value: T) => unknown,
): void {
  void restored.then(() => {
    let last = select(store.getState());
    store.subscribe(() => {
      const next = select(store.getState());
      if (Object.is(next, last)) return;
      last = next;
      onChange(next);
    });
    onChange(last);
  });
}
