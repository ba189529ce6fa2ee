import { addUser, createUserClient, signIn } from '../../client/accounts.mjs';
import { createTenant } from '../../stack/server.mjs';
import { EMPTY_WORKSPACE, SEEDED_WORKSPACE, USERS } from '../logins.mjs';

export async function seed(context) {
  const { settings, timeZone, clients } = context;
  await createTenant(settings, { ...SEEDED_WORKSPACE, timeZone });
  await createTenant(settings, { ...EMPTY_WORKSPACE, timeZone });

  const { admin, ...invitedUsers } = USERS;
  clients.admin = createUserClient(settings, await signIn(settings, admin));
  await Promise.all(
    Object.entries(invitedUsers).map(async ([key, user]) => {
      clients[key] = createUserClient(settings, await addUser(settings, clients.admin, user));
    }),
  );

  const [workspace] = await clients.admin.listRecords('workspaces');
  await clients.admin.updateRecord('workspaces', workspace, {
    address: 'Wilhelminakade 310',
    postcode: '3072 AR',
    city: 'Rotterdam',
    country: 'NL',
  });
}
