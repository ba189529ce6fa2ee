import { createApiClient } from './createApiClient.mjs';
import { createMailSinkClient } from './createMailSinkClient.mjs';

const INVITATION_CODE_PATTERN = /\b\w{4}(-\w{4}){3}\b/;

/** Returns the session: {accessToken, refreshToken, user}. */
export function signIn(settings, { email, password }) {
  return createApiClient(settings.serverUrl).post('/auth/login', { email, password });
}

/** Returns an API client that acts as the session's user, who is its `user` property. */
export function createUserClient(settings, session) {
  return { ...createApiClient(settings.serverUrl, session.accessToken), user: session.user };
}

/** Invites a user, accepts with the mailed code, and returns the new user's session. */
export async function addUser(settings, adminClient, { email, name, role, password }) {
  await adminClient.post('/invitations', { email, name, role });
  const invitation = await createMailSinkClient(settings).waitForMessage({ to: email });
  const [code] = invitation.text.match(INVITATION_CODE_PATTERN);
  return createApiClient(settings.serverUrl).post('/auth/invitation/accept', {
    code,
    name,
    password,
  });
}
