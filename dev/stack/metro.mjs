import path from 'node:path';
import { startProcess } from './processes.mjs';
import { ROOT_DIRECTORY } from './settings.mjs';

export function startMetro(settings) {
  const commandArguments = [
    path.join(ROOT_DIRECTORY, 'node_modules/.bin/react-native'),
    'start',
    `--host=${settings.listenHost}`,
    `--port=${settings.ports.metro}`,
    '--no-interactive',
  ];
  // Metro's banner would push the addresses off the screen; its errors go to stderr.
  return startProcess(process.execPath, commandArguments, {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
