import { expect, it } from 'vitest';

import { createBatchedQuery } from '../../src/db/batched-query.js';
import { setUpTestDatabase } from '../support/database.js';

const { pool } = await setUpTestDatabase();

const queryQuotient = createBatchedQuery<number>(`
  SELECT ordinality, to_json(dividend / divisor) AS result
  FROM unnest($1::integer[], $2::integer[]) WITH ORDINALITY AS batch (dividend, divisor)
  WHERE divisor <> 0
  ORDER BY ordinality DESC`);

const queryTransactionId = createBatchedQuery<number>(`
  SELECT ordinality, to_json(txid_current()) AS result FROM unnest($1::text[]) WITH ORDINALITY`);

it('gives each call its own row, or undefined if it has none', async () => {
  const quotients = await Promise.all([
    queryQuotient(pool, [6, 2]),
    queryQuotient(pool, [1, 0]),
    queryQuotient(pool, [8, 4]),
  ]);

  expect(quotients).toEqual([3, undefined, 2]);
});

it('sends concurrent calls as one statement', async () => {
  const [firstId, secondId] = await Promise.all([
    queryTransactionId(pool, ['a']),
    queryTransactionId(pool, ['b']),
  ]);

  expect([firstId, secondId]).toEqual([expect.any(Number), firstId]);
});

it('queries again for the same values', async () => {
  const firstId = await queryTransactionId(pool, ['a']);

  expect(await queryTransactionId(pool, ['a'])).not.toBe(firstId);
});
