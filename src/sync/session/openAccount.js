import { createApiClient } from '../../api/createApiClient';
import { createHttpClient } from '../../api/createHttpClient';
import { createTokenManager } from '../../api/createTokenManager';
import { getDatabaseFileName, openDatabase } from '../../database/openDatabase';
import { createLocalStore } from '../createLocalStore';
import { createPuller } from '../createPuller';
import { createEraser } from '../erasure/createEraser';
import { createOutboxResolver } from '../outbox/createOutboxResolver';
import { createRecordWriter } from '../outbox/createRecordWriter';
import { invalidateLocalQueries } from '../queryApis';
import { startSync } from '../startSync';
import { syncActions } from '../syncSlice';

/**
 * Opens one user's database and connects it to their server. Without `session.tokens` the account
 * is read-only and nothing syncs.
 *
 * @param {import('./sessionStorage').StoredSession} options.session
 * @param {Map<string, import('../entities').EntityDefinition>} options.entities In pull order.
 */
export async function openAccount({
  session: { serverUrl, user, tokens },
  platform,
  entities,
  dispatch: dispatchToStore,
  storeTokens,
  onSessionEnd,
}) {
  const database = await openDatabase(platform.sqlite, getDatabaseFileName(serverUrl, user.id));
  const entityNames = [...entities.keys()];
  const { createUuid } = platform;
  let isClosed = false;

  // Work that is in flight when the account closes must not reach the next user's state.
  function dispatch(action) {
    if (!isClosed) {
      dispatchToStore(action);
    }
  }

  const sendRequest = createHttpClient({ serverUrl, network: platform.network });
  const tokenManager = createTokenManager({ tokens, sendRequest, storeTokens, onSessionEnd });
  const apiClient = createApiClient({
    serverUrl,
    platform,
    sendRequest,
    tokenManager,
    onNetworkError: () => sync?.checkServer(),
  });
  const localStore = await createLocalStore({
    database,
    entities,
    onOutboxChange: (outbox) => dispatch(syncActions.setOutbox(outbox)),
    onRecordsChange: (changedNames) => dispatch(invalidateLocalQueries(changedNames)),
  });
  const puller = createPuller({ database, localStore, apiClient, entityNames, dispatch });
  await puller.publishPulledEntityNames();

  const sync =
    tokens &&
    startSync({
      serverUrl,
      platform,
      apiClient,
      tokenManager,
      localStore,
      puller,
      eraser: createEraser({ database, localStore, files: platform.files, dispatch }),
      entityNames,
      dispatch,
    });
  const sendOutbox = () => sync?.sendOutbox();

  return {
    database,
    apiClient,
    entities,
    isOpen: () => !isClosed,
    recordWriter: createRecordWriter({
      database,
      entities,
      localStore,
      userId: user.id,
      createUuid,
      isReadOnly: !tokens,
      onEnqueue: sendOutbox,
    }),
    outboxResolver: createOutboxResolver({ localStore, createUuid, onResolve: sendOutbox }),

    /** Sends the outbox and pulls. Resolves when both have ended, successfully or not. */
    async synchronize() {
      await sync?.synchronize();
    },

    setIsInForeground: (isInForeground) => sync?.setIsInForeground(isInForeground),

    /** Stores records that a direct API call returned, so that they show before the next pull. */
    storeRecords(entityName, records) {
      return localStore.commit(() => ({ recordsByEntity: new Map([[entityName, records]]) }));
    },

    /** Stops syncing and closes the database. Resolves to the session's tokens, or null. */
    async close() {
      isClosed = true;
      sync?.stop();
      const releasedTokens = tokenManager.releaseTokens();
      await database.close();
      return releasedTokens;
    },
  };
}
