import { ApiError } from './ApiError';

/**
 * Holds a session's tokens and refreshes them, one refresh at a time.
 *
 * @param {object} options
 * @param {?{accessToken: string, refreshToken: string}} options.tokens Null for an ended session.
 * @param {(tokens: object) => Promise<void>} options.storeTokens Awaited before new tokens are used.
 * @param {(code: string, refreshToken: string) => void} options.onSessionEnd Called when the server
 *   refuses a refresh.
 */
export function createTokenManager({
  tokens: initialTokens,
  sendRequest,
  storeTokens,
  onSessionEnd,
}) {
  let tokens = initialTokens;
  let pendingRefresh = null;

  function requireTokens() {
    if (!tokens) {
      throw new ApiError(401, { code: 'session_expired', message: 'Sign in again to do this.' });
    }
    return tokens;
  }

  async function requestTokens() {
    const data = { refreshToken: requireTokens().refreshToken };
    try {
      const { accessToken, refreshToken } = await sendRequest({
        method: 'post',
        url: '/auth/refresh',
        data,
      });
      // A sign-out during the request must not be undone by storing its result.
      requireTokens();
      await storeTokens({ accessToken, refreshToken });
      tokens = tokens && { accessToken, refreshToken };
    } catch (error) {
      // A 401 without a code comes from a proxy or a captive portal, not from the server.
      if (tokens && error.status === 401 && error.code) {
        tokens = null;
        onSessionEnd(error.code, data.refreshToken);
      }
      throw error;
    }
  }

  return {
    getAccessToken: () => requireTokens().accessToken,

    /** Replaces `rejectedAccessToken`, unless another request already has. */
    async refreshTokens(rejectedAccessToken) {
      if (requireTokens().accessToken !== rejectedAccessToken) {
        return;
      }
      pendingRefresh ??= requestTokens().finally(() => {
        pendingRefresh = null;
      });
      await pendingRefresh;
    },

    /** Stops using the tokens, and returns them. */
    releaseTokens() {
      const releasedTokens = tokens;
      tokens = null;
      return releasedTokens;
    },
  };
}
