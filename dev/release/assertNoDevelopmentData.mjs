import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { ORGANIZATIONS } from '../seed/data/organizations.mjs';
import { EMPTY_WORKSPACE, SEEDED_WORKSPACE, TEST_PASSWORD, USERS } from '../seed/logins.mjs';
import { DEVELOPMENT_SECRET_KEY } from '../stack/server.mjs';

const DEVELOPMENT_STRINGS = [
  TEST_PASSWORD,
  DEVELOPMENT_SECRET_KEY,
  SEEDED_WORKSPACE.name,
  EMPTY_WORKSPACE.name,
  ...[...Object.values(USERS), EMPTY_WORKSPACE.admin].map((user) => user.email),
  ...ORGANIZATIONS.map(([name]) => name),
];

/** Fails when the file contains a test login, the development key or seed data. */
export function assertNoDevelopmentData(filePath) {
  const content = readFileSync(filePath);
  // Hermes stores a string as UTF-16 when it has a character outside ASCII.
  const matches = DEVELOPMENT_STRINGS.filter(
    (text) => content.includes(text) || content.includes(Buffer.from(text, 'utf16le')),
  );
  assert.deepEqual(matches, [], `${filePath} contains development data`);
}
