import { isEqual } from 'lodash-es';

import type { Database } from '../db/query.js';
import { findSet, writeSet, type SetContent, type SetKey, type StoredSet } from './queries.js';

type ContentBuilder = (storedSet: StoredSet | undefined) => SetContent | Promise<SetContent>;

/**
 * Reads a set, and creates or replaces it with the result of `buildContent` unless that is
 * unchanged. If another request writes the set in between, it starts over from that version.
 */
export async function updateSet(
  db: Database,
  key: SetKey,
  createdAt: Date,
  buildContent: ContentBuilder,
): Promise<StoredSet> {
  const storedSet = await findSet(db, key);
  const content = await buildContent(storedSet);
  if (storedSet && isEqual(content, storedSet.content)) {
    return storedSet;
  }
  const expectedVersion = storedSet?.version;
  const writtenSet = await writeSet(db, { ...key, expectedVersion, createdAt, content });
  return writtenSet ?? updateSet(db, key, createdAt, buildContent);
}
