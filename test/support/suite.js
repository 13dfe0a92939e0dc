import assert from 'node:assert/strict';
import { after } from 'node:test';
import { startPotli } from '../../harness/potli.js';
import { checkBooks } from '../../server/domains/money/index.js';

export const onPostgres = Boolean(process.env.TEST_POSTGRES_URL);

// A Friday, far from midnight and outside NPCI's peak hours.
const START = '2027-01-01T14:00+05:30';

/** One Potli for a test file. Whatever the file's tests did, the books must agree at its end. */
export async function potliForTests(options) {
  const potli = await startPotli({ startsAt: START, ...options });
  after(async () => {
    const differences = await checkBooks(potli.ctx).finally(potli.close);
    assert.deepEqual(differences, []);
  });
  return potli;
}
