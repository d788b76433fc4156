import type { Dependencies } from '../dependencies.js';
import { findHistoryRows } from './history-queries.js';
import type { HistoryPage } from './schemas.js';
import { getStoredTheme } from './theme-rotation.js';

const HISTORY_PAGE_SIZE = 30;

export async function listNightlySets(
  { pool }: Dependencies,
  userId: string,
  cursor: string | undefined,
): Promise<HistoryPage> {
  // The extra row tells whether there is a next page.
  const rows = await findHistoryRows(pool, userId, cursor, HISTORY_PAGE_SIZE + 1);
  const entries = rows
    .slice(0, HISTORY_PAGE_SIZE)
    .map(({ themeId, ...entry }) => ({ ...entry, themeTitle: getStoredTheme(themeId).title }));
  const lastEntry = entries.at(-1);
  const hasNextPage = lastEntry !== undefined && rows.length > HISTORY_PAGE_SIZE;
  return { entries, nextCursor: hasNextPage ? lastEntry.dateKey : null };
}
