import DataLoader from 'dataloader';
import { unzip } from 'lodash-es';

import { queryRows, type Database } from './query.js';

type Values = unknown[];

/**
 * Returns a single-row query whose calls within one event loop iteration share a round trip. It
 * caches nothing. `sql` receives each parameter as an array with one element per call, unnests the
 * arrays WITH ORDINALITY, and selects that `ordinality` and the row as the JSON column `result`.
 * An error fails the whole batch, so `values` must be valid for their SQL types.
 */
export function createBatchedQuery<Result>(sql: string) {
  const loaders = new WeakMap<Database, DataLoader<Values, Result | undefined>>();
  return (db: Database, values: Values): Promise<Result | undefined> => {
    const loader = loaders.get(db) ?? createLoader<Result>(db, sql);
    loaders.set(db, loader);
    return loader.load(values);
  };
}

function createLoader<Result>(db: Database, sql: string): DataLoader<Values, Result | undefined> {
  async function queryBatch(batch: readonly Values[]) {
    const rows = await queryRows<{ ordinality: number; result: Result }>(
      db,
      sql,
      unzip([...batch]),
    );
    const resultsByOrdinality = new Map(rows.map(row => [row.ordinality, row.result]));
    return batch.map((_values, index) => resultsByOrdinality.get(index + 1));
  }
  return new DataLoader(queryBatch, { cache: false, batchScheduleFn: setImmediate });
}
