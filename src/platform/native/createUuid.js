/* global crypto */
// Hermes has no `crypto`; this import defines crypto.getRandomValues.
import 'react-native-get-random-values';

export function createUuid() {
  const bytes = crypto.getRandomValues(new Uint8Array(16));
  // RFC 9562: the version is 4, and the two variant bits are 10.
  bytes[6] = 0x40 + (bytes[6] % 0x10);
  bytes[8] = 0x80 + (bytes[8] % 0x40);
  const digits = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  return digits.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
