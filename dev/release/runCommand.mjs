import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../stack/settings.mjs';

export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache/release');

/** Runs a command in the project root and returns its output. Throws when it fails. */
export function runCommand(command, commandArguments) {
  return execFileSync(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
