import type { Db } from './database';

export const isReachable = (db: Db): Promise<boolean> =>
  db.execute('select 1').then(
    () => true,
    () => false,
  );
