/** Like `Promise.all`, but waits for every promise, and rejects with the first in list order. */
export async function awaitAll(promises: readonly Promise<unknown>[]): Promise<void> {
  await Promise.allSettled(promises);
  await Promise.all(promises);
}
