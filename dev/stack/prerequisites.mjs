import { once } from 'node:events';
import { existsSync } from 'node:fs';
import net from 'node:net';
import path from 'node:path';
import { SetupError } from './SetupError.mjs';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_CHROMIUM_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];
const DEFAULT_REDIS_PORT = 6379;
const CONNECT_TIMEOUT_MS = 5000;

function listPathCandidates(executableName) {
  const directories = process.env.PATH.split(path.delimiter);
  return directories.map((directory) => path.join(directory, executableName));
}

export function findChromium() {
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : [...CHROMIUM_NAMES.flatMap(listPathCandidates), ...MACOS_CHROMIUM_PATHS];
  const chromiumPath = candidates.find(existsSync);
  if (!chromiumPath) {
    throw new SetupError('Chromium was not found. Install it, or set CHROMIUM_PATH.');
  }
  return chromiumPath;
}

export function requireGo() {
  if (!listPathCandidates('go').some(existsSync)) {
    throw new SetupError('Go was not found on PATH. Install Go 1.26 or later.');
  }
}

export async function requireRedis(redisUrl) {
  const { hostname, port } = new URL(redisUrl);
  const redisPort = Number(port || DEFAULT_REDIS_PORT);
  const socket = net.connect(redisPort, hostname);
  try {
    await once(socket, 'connect', { signal: AbortSignal.timeout(CONNECT_TIMEOUT_MS) });
  } catch {
    throw new SetupError(
      `Redis does not answer at ${hostname}:${redisPort}. Start it, or set REDIS_URL.`,
    );
  } finally {
    socket.destroy();
  }
}

export async function requireFreePort(host, port) {
  const listener = net.createServer().listen(port, host);
  try {
    await once(listener, 'listening');
  } catch {
    throw new SetupError(`Port ${port} is in use. Stop its process, or set DEV_BASE_PORT.`);
  }
  await once(listener.close(), 'close');
}
