import { createSlice } from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    /** @type {'loading' | 'failed' | 'signedOut' | 'signedIn' | 'readOnly'} */
    status: 'loading',
    serverUrl: '',
    /** The user as of sign-in. It stays after an expiry, when their saved data can be opened. */
    user: null,
    /** @type {?('expired' | 'revoked')} Why the server ended the last session. */
    endReason: null,
  },
  reducers: {
    updateSession: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const { updateSession } = sessionSlice.actions;
