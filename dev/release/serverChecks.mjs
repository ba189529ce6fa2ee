import assert from 'node:assert/strict';
import path from 'node:path';
import { assertNoDevelopmentData } from './assertNoDevelopmentData.mjs';
import { OUTPUT_DIRECTORY, runCommand } from './runCommand.mjs';

// Test helpers and stand-ins are in packages named testutil or ending in "test".
const TEST_PACKAGE_PATTERN = /^entente\/.*(test|testutil)$/;

export function checkServerBinary() {
  const binaryPath = path.join(OUTPUT_DIRECTORY, 'entente');
  runCommand('go', ['-C', 'server', 'build', '-o', binaryPath, './cmd/entente']);
  assertNoDevelopmentData(binaryPath);

  const testPackages = runCommand('go', ['-C', 'server', 'list', '-deps', './cmd/entente'])
    .split('\n')
    .filter((packagePath) => TEST_PACKAGE_PATTERN.test(packagePath));
  assert.deepEqual(testPackages, [], 'The server binary contains test packages');
  console.log('server: no test login, seed data or test package');
}
