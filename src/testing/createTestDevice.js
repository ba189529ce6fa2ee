import { writeSession } from '../sync/session/sessionStorage';
import { createFakeNetwork } from './createFakeNetwork';
import { createFakePlatform } from './createFakePlatform';
import { buildRecord, TEST_COLLEAGUE, TEST_USER, TEST_WORKSPACE } from './records';

export const TEST_TOKENS = { accessToken: 'access-1', refreshToken: 'refresh-1' };

/** Returns a fake platform with a stored session, and the network that serves `records` to it. */
export async function createTestDevice({ records = {}, role = 'sales', isSignedIn = true } = {}) {
  const user = { ...TEST_USER, role };
  const network = createFakeNetwork({
    workspaces: [TEST_WORKSPACE],
    users: [user, TEST_COLLEAGUE],
    preferences: [buildRecord('preferences', { id: user.id, timeZone: 'UTC', digestHour: 8 })],
    ...records,
  });
  const platform = createFakePlatform({ network });
  if (isSignedIn) {
    const serverUrl = platform.config.defaultServerUrl;
    await writeSession(platform.secureStorage, { serverUrl, user, tokens: TEST_TOKENS });
  }
  return { platform, network, user };
}
