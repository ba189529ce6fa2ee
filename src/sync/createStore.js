import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';

import { localApi, serverApi } from './queryApis';
import { createSessionManager } from './session/createSessionManager';
import { sessionSlice } from './session/sessionSlice';
import { syncSlice } from './syncSlice';

/**
 * Creates the Redux store and the session manager that fills it.
 *
 * @param {import('./entities').EntityDefinition[]} options.entityDefinitions In pull order.
 */
export function createStore({ platform, entityDefinitions }) {
  const entities = new Map(entityDefinitions.map((definition) => [definition.name, definition]));
  const extraArgument = { getAccount: () => sessionManager.getAccount() };

  const store = configureStore({
    reducer: {
      session: sessionSlice.reducer,
      sync: syncSlice.reducer,
      [localApi.reducerPath]: localApi.reducer,
      [serverApi.reducerPath]: serverApi.reducer,
    },
    // The two development checks walk every cached page on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListenerMiddleware().middleware)
        .concat(localApi.middleware, serverApi.middleware),
  });
  const sessionManager = createSessionManager({ platform, entities, dispatch: store.dispatch });

  return { store, sessionManager };
}
