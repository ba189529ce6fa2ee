const SERVER_URL_PATTERN =
  /^(https?):\/\/([a-z0-9._-]+|\[[0-9a-f:.]+\])(:\d{1,5})?((?:\/[\w.~-]+)*)\/*$/i;

/**
 * Returns `{serverUrl}` for a typed address, with https:// added when it has no scheme, or
 * `{error}` with the reason why it cannot be used.
 */
export function parseServerUrl(text, { allowsInsecureServer }) {
  const address = text.trim();
  const match = SERVER_URL_PATTERN.exec(address.includes('://') ? address : `https://${address}`);
  if (!match) {
    return { error: 'Enter an address like crm.example.com.' };
  }
  const [, scheme, host, port = '', path] = match;
  if (scheme.toLowerCase() === 'http' && !allowsInsecureServer) {
    return { error: 'Use a secure address, one that starts with https://.' };
  }
  return { serverUrl: `${scheme}://${host}`.toLowerCase() + port + path };
}

/** Returns the address without its scheme, for display. */
export function formatServerUrl(serverUrl) {
  return serverUrl.replace(/^https?:\/\//, '');
}
