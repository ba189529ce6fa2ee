import { randomUUID } from 'node:crypto';

import { selectRecords } from '../../src/database';
import { createStore } from '../../src/sync/createStore';
import { coreEntities } from '../../src/sync/entities';
import { createFakeSqlite } from '../../src/testing/createFakeSqlite';

/** Runs the app's real session, outbox and pull without screens, signed in with `signIn`. */
export async function createSimulatedDevice({ network, signIn }) {
  const storedItems = new Map();
  const connectivityListeners = new Set();
  let isOnline = true;

  const platform = {
    network,
    sqlite: createFakeSqlite(),
    createUuid: randomUUID,
    secureStorage: {
      getItem: async (key) => storedItems.get(key) ?? null,
      setItem: async (key, value) => storedItems.set(key, value),
    },
    connectivity: {
      subscribe(listener) {
        connectivityListeners.add(listener);
        listener(isOnline);
        return () => connectivityListeners.delete(listener);
      },
    },
  };

  const startApp = () => createStore({ platform, entityDefinitions: coreEntities });
  let app = startApp();
  await app.sessionManager.startSession(signIn);
  const getAccount = () => app.sessionManager.getAccount();

  return {
    getAccount,
    getState: () => app.store.getState(),
    getOutbox: () => app.store.getState().sync.outbox,
    listRecords: (entity) =>
      selectRecords(getAccount().database, `SELECT data FROM ${entity} ORDER BY id`),
    signIn: (session) => app.sessionManager.startSession({ ...signIn, ...session }),
    stop: () => app.sessionManager.closeAccount(),

    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      connectivityListeners.forEach((listener) => listener(isOnline));
    },

    /** Ends the app in the middle of whatever it is sending, and starts it again. */
    async restart() {
      await app.sessionManager.closeAccount();
      app = startApp();
      await app.sessionManager.restoreSession();
    },
  };
}
