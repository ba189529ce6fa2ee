import { createHttpClient } from '../../api';
import { getDatabaseFileName } from '../../database/openDatabase';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { localApi, serverApi } from '../queryApis';
import { syncActions } from '../syncSlice';
import { openAccount } from './openAccount';
import { updateSession } from './sessionSlice';
import {
  readServerUrl,
  readSession,
  removeSession,
  writeServerUrl,
  writeSession,
} from './sessionStorage';

/** Creates the owner of the stored session and of the open account, of which there is at most one. */
export function createSessionManager({ platform, entities, dispatch }) {
  const { secureStorage } = platform;
  const enqueueTask = createTaskQueue();
  let account = null;

  async function open(session) {
    account = await openAccount({
      session,
      platform,
      entities,
      dispatch,
      storeTokens: (tokens) => writeSession(secureStorage, { ...session, tokens }),
      onSessionEnd: (code, refreshToken) =>
        enqueueTask(() => endSession(session, code, refreshToken)).catch(reportFailure),
    });
    const { serverUrl, user, tokens } = session;
    const status = tokens ? 'signedIn' : 'readOnly';
    dispatch(updateSession({ status, serverUrl, user, endReason: tokens ? null : 'expired' }));
  }

  async function close(sessionState) {
    dispatch(updateSession({ status: 'signedOut', ...sessionState }));
    const tokens = await account?.close();
    account = null;
    dispatch(syncActions.resetSyncState());
    dispatch(localApi.util.resetApiState());
    dispatch(serverApi.util.resetApiState());
    return tokens;
  }

  async function deleteAccountData({ serverUrl, user }) {
    await platform.sqlite.deleteDatabase(getDatabaseFileName(serverUrl, user.id));
    await removeSession(secureStorage);
    await clearDeviceData();
  }

  async function clearDeviceData() {
    await platform.notifications.cancelAll();
    await platform.files.clearCache();
  }

  async function endSession(session, code, refreshToken) {
    if (code === 'session_revoked') {
      await close({ user: null, endReason: 'revoked' });
      await deleteAccountData(session);
    } else {
      await close({ endReason: 'expired' });
      await writeSession(secureStorage, {
        ...session,
        tokens: null,
        expiredRefreshToken: refreshToken,
      });
    }
  }

  function postRefreshToken(serverUrl, url, refreshToken) {
    const sendRequest = createHttpClient({ serverUrl, network: platform.network });
    return sendRequest({ method: 'post', url, data: { refreshToken } });
  }

  // Sign-out works offline too. The device no longer has the token, and the server expires it.
  function requestLogout(serverUrl, refreshToken) {
    postRefreshToken(serverUrl, '/auth/logout', refreshToken).catch((error) =>
      console.info(`logout request failed with status ${error.status}`),
    );
  }

  /** Deletes the saved data of an expired `session` if it has been revoked since. Does not wait. */
  function checkRevocation(session) {
    const refreshToken = session?.expiredRefreshToken;
    if (!refreshToken) {
      return;
    }
    async function revokeIfStillStored() {
      if ((await readSession(secureStorage))?.expiredRefreshToken === refreshToken) {
        await endSession(session, 'session_revoked');
      }
    }
    postRefreshToken(session.serverUrl, '/auth/refresh', refreshToken).catch((error) => {
      if (error.code === 'session_revoked') {
        enqueueTask(revokeIfStillStored).catch(reportFailure);
      }
    });
  }

  function reportFailure(error) {
    console.error('session change failed', error);
    dispatch(updateSession({ status: 'failed' }));
  }

  async function restoreSession() {
    const session = await readSession(secureStorage);
    if (session?.tokens) {
      return open(session);
    }
    const serverUrl = (await readServerUrl(secureStorage)) ?? platform.config.defaultServerUrl;
    const endReason = session ? 'expired' : null;
    dispatch(
      updateSession({ status: 'signedOut', serverUrl, user: session?.user ?? null, endReason }),
    );
    checkRevocation(session);
  }

  async function openSavedData() {
    const session = await readSession(secureStorage);
    // A revocation may have removed the session while this task was queued.
    if (session) {
      await open(session);
      checkRevocation(session);
    }
  }

  async function startSession({ serverUrl, user, accessToken, refreshToken }) {
    const previousSession = await readSession(secureStorage);
    // The previous user's database stays, because its outbox is sent when they sign in again.
    if (previousSession && previousSession.user.id !== user.id) {
      await clearDeviceData();
    }
    const session = { serverUrl, user, tokens: { accessToken, refreshToken } };
    await writeServerUrl(secureStorage, serverUrl);
    await writeSession(secureStorage, session);
    await open(session);
    if (previousSession?.expiredRefreshToken) {
      requestLogout(previousSession.serverUrl, previousSession.expiredRefreshToken);
    }
  }

  async function signOut() {
    const session = await readSession(secureStorage);
    const tokens = await close({ user: null, endReason: null });
    await deleteAccountData(session);
    if (tokens) {
      requestLogout(session.serverUrl, tokens.refreshToken);
    }
  }

  return {
    getAccount: () => account,

    /** Opens the stored session, if there is one. */
    restoreSession: () => enqueueTask(restoreSession).catch(reportFailure),

    /** Takes the server's address and its sign-in response. */
    startSession: (signIn) => enqueueTask(() => startSession(signIn)),

    /** Opens an expired session's saved data read-only. */
    openSavedData: () => enqueueTask(openSavedData),

    /** Closes the account and keeps its data, as when leaving read-only mode for Sign-in. */
    closeAccount: () => enqueueTask(() => close({})),

    /** Ends the session and deletes its data, unsent edits included. */
    signOut: () => enqueueTask(signOut),

    async setServerUrl(serverUrl) {
      await writeServerUrl(secureStorage, serverUrl);
      dispatch(updateSession({ serverUrl }));
    },
  };
}
