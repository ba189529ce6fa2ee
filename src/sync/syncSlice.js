import { createSlice } from '@reduxjs/toolkit';

const initialState = {
  hasNetwork: true,
  isServerReachable: true,
  /** @type {import('./outbox/mutations').Mutation[]} A copy of the outbox table, in order. */
  outbox: [],
  /** Entities whose first pull has ended. */
  pulledEntityNames: [],
  /** `{recordCount, fraction}` during the first pull, otherwise null. */
  firstPullProgress: null,
  /** Why the last pull failed, other than for lack of a connection. */
  pullError: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    setHasNetwork(state, { payload }) {
      state.hasNetwork = payload;
    },
    setServerReachable(state, { payload }) {
      state.isServerReachable = payload;
    },
    setOutbox(state, { payload }) {
      state.outbox = payload;
    },
    setPulledEntityNames(state, { payload }) {
      state.pulledEntityNames = payload;
    },
    setFirstPullProgress(state, { payload }) {
      state.firstPullProgress = payload;
    },
    setPullError(state, { payload }) {
      state.pullError = payload;
    },
    resetSyncState: () => initialState,
  },
});

export const syncActions = syncSlice.actions;

export function selectIsOnline(state) {
  return (
    state.session.status === 'signedIn' && state.sync.hasNetwork && state.sync.isServerReachable
  );
}
