/** Repeats `runBatch` until it affects no rows, and returns the total row count. */
export async function runInBatches(runBatch: () => Promise<number>): Promise<number> {
  let totalRowCount = 0;
  let rowCount;
  do {
    rowCount = await runBatch();
    totalRowCount += rowCount;
  } while (rowCount > 0);
  return totalRowCount;
}
