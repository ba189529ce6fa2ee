import { randomUUID } from 'node:crypto';
import { addUser, createUserClient, signIn } from '../../dev/client/accounts.mjs';
import { TEST_PASSWORD } from '../../dev/seed/logins.mjs';
import { createTenant } from '../../dev/stack/server.mjs';

const USER_NAMES = {
  admin: 'Femke Jansen',
  manager: 'Ingrid Solberg',
  sales: 'Sanne Visser',
  marketing: 'Yusuf Demir',
};

/** Creates an empty tenant. The user of each other role is invited when a test first asks for it. */
export async function createTestWorkspace(settings) {
  // E-mail addresses are unique on the server, and the mail sink is shared by all tests.
  const domain = `w${randomUUID().slice(0, 8)}.example`;
  const clientPromises = new Map();

  function getLogin(role) {
    return { role, name: USER_NAMES[role], email: `${role}@${domain}`, password: TEST_PASSWORD };
  }

  async function createClient(role) {
    const session =
      role === 'admin'
        ? await signIn(settings, getLogin(role))
        : await addUser(settings, await getClient('admin'), getLogin(role));
    return createUserClient(settings, session);
  }

  function getClient(role) {
    if (!clientPromises.has(role)) {
      clientPromises.set(role, createClient(role));
    }
    return clientPromises.get(role);
  }

  await createTenant(settings, {
    name: 'Test Workspace',
    admin: getLogin('admin'),
    currency: 'EUR',
    timeZone: 'UTC',
  });
  return { domain, getLogin, getClient };
}
