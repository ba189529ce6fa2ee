import { createUserClient, signIn } from '../dev/client/accounts.mjs';
import { USERS } from '../dev/seed/logins.mjs';
import { runSeed } from '../dev/seed/runSeed.mjs';
import { expect, test } from './support/fixtures.mjs';

test('the server accepts every step of the development seed', async ({ settings }) => {
  expect(await runSeed(settings)).toEqual([]);

  const client = createUserClient(settings, await signIn(settings, USERS.sanne));
  expect((await client.listRecords('contacts')).length).toBeGreaterThanOrEqual(250);
});
