// State and reducer functions common to the two synced lists: saved films and seen films.

export interface FilmListRecord {
  filmId: number;
  updatedAt: string;
  /** A deleted record stays on the phone only until the server acknowledges the deletion. */
  deletedAt: string | null;
  isDirty: boolean;
}

export interface FilmListState<ListRecord extends FilmListRecord> {
  byFilmId: Record<number, ListRecord>;
  /** The last server revision that `byFilmId` includes. */
  cursor: number;
}

interface SyncExchange<ListRecord> {
  sentChanges: readonly { filmId: number; updatedAt: string }[];
  rejections: readonly { filmId: number }[];
  serverRecords: readonly ListRecord[];
  cursor: number;
}

export function applySyncExchange<ListRecord extends FilmListRecord>(
  state: FilmListState<ListRecord>,
  { sentChanges, rejections, serverRecords, cursor }: SyncExchange<ListRecord>,
): void {
  for (const { filmId, updatedAt } of sentChanges) {
    const record = state.byFilmId[filmId];
    // A record that changed again while the request was in flight stays dirty.
    if (record?.updatedAt === updatedAt) {
      record.isDirty = false;
    }
  }

  const isRecordClean = ({ filmId }: { filmId: number }) => !state.byFilmId[filmId]?.isDirty;
  for (const { filmId } of rejections.filter(isRecordClean)) {
    delete state.byFilmId[filmId];
  }
  for (const serverRecord of serverRecords.filter(isRecordClean)) {
    if (serverRecord.deletedAt === null) {
      state.byFilmId[serverRecord.filmId] = serverRecord;
    } else {
      delete state.byFilmId[serverRecord.filmId];
    }
  }
  state.cursor = cursor;
}

/** Prepares the list for another server user: sends every record and downloads from the start. */
export function restartListSync<ListRecord extends FilmListRecord>(
  state: FilmListState<ListRecord>,
  retainedRecords: readonly ListRecord[] = [],
): void {
  for (const record of Object.values(state.byFilmId)) {
    record.isDirty = true;
  }
  for (const retainedRecord of retainedRecords) {
    const record = state.byFilmId[retainedRecord.filmId];
    if (!record || record.updatedAt < retainedRecord.updatedAt) {
      state.byFilmId[retainedRecord.filmId] = retainedRecord;
    }
  }
  state.cursor = 0;
}
