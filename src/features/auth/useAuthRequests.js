import { createHttpClient, UserError } from '../../api';
import { usePlatform } from '../../platform';
import { useSession, useSessionActions } from '../../sync';

/** Returns the requests that need no session, sent to `serverUrl` or else to the stored server. */
export function useAuthRequests(serverUrl) {
  const { config, network } = usePlatform();
  const session = useSession();
  const { startSession } = useSessionActions();
  const targetUrl = serverUrl ?? session.serverUrl;

  async function post(url, data) {
    if (!targetUrl) {
      throw new UserError('Choose your company’s server first.');
    }
    return createHttpClient({ serverUrl: targetUrl, network })({ method: 'post', url, data });
  }

  async function signIn(url, data) {
    /** @type {import('../../api/schema').components['schemas']['AuthSignedIn']} */
    const response = await post(url, { ...data, deviceName: config.deviceName });
    await startSession({ serverUrl: targetUrl, ...response });
  }

  return {
    signInWithPassword: (values) => signIn('/auth/login', values),
    requestSignInCode: (email) => post('/auth/code/request', { email }),
    signInWithCode: (values) => signIn('/auth/code', values),
    requestPasswordReset: (email) => post('/auth/password-reset/request', { email }),
    resetPassword: (values) => signIn('/auth/password-reset', values),
    previewInvitation: (code) => post('/auth/invitation', { code }),
    acceptInvitation: (values) => signIn('/auth/invitation/accept', values),
  };
}
