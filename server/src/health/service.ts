import type { Dependencies } from '../dependencies.js';
import { pingDatabase } from './queries.js';

export async function getHealth({ pool }: Dependencies): Promise<{ status: 'ok' }> {
  await pingDatabase(pool);
  return { status: 'ok' };
}
