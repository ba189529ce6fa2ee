import { userInfo } from 'node:os';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

const DEFAULT_DATABASE_URL = 'postgres://127.0.0.1:5432/entente_dev?sslmode=disable';
const DEFAULT_REDIS_URL = 'redis://127.0.0.1:6379/0';
// Metro gets the base port plus one, which makes it 8081, where a debug build looks for it.
const DEFAULT_BASE_PORT = 8080;
const LOOPBACK_HOST = '127.0.0.1';
const PORTS_PER_PROFILE = 20;

/** Each profile has its own ports, database, Redis namespace and files, so all can run at once. */
export const PROFILES = ['dev', 'e2e', 'screenshots', 'bench'];

function getDatabaseUrl(profile) {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  // pgx defaults to the operating system's user, but pg only to $USER, which may be unset.
  if (!url.username && !url.searchParams.has('user')) {
    url.searchParams.set('user', process.env.PGUSER || userInfo().username);
  }
  if (profile !== 'dev') {
    url.pathname += `_${profile}`;
  }
  return url.href;
}

/** Derives every address and path of a profile from the environment. */
export function getSettings(profile) {
  const profileIndex = PROFILES.indexOf(profile);
  const basePort =
    Number(process.env.DEV_BASE_PORT || DEFAULT_BASE_PORT) + profileIndex * PORTS_PER_PROFILE;
  const publicHost = (profile === 'dev' && process.env.DEV_HOST) || LOOPBACK_HOST;
  const ports = {
    server: basePort,
    metro: basePort + 1,
    preview: basePort + 2,
    mailPage: basePort + 3,
    smtp: basePort + 4,
  };
  const dataDirectory = path.join(ROOT_DIRECTORY, '.cache/profiles', profile);

  return {
    profile,
    basePort,
    ports,
    loopbackHost: LOOPBACK_HOST,
    // The server and Metro are the only processes that a phone connects to.
    listenHost: publicHost === LOOPBACK_HOST ? LOOPBACK_HOST : '0.0.0.0',
    publicUrl: `http://${publicHost}:${ports.server}`,
    serverUrl: `http://${LOOPBACK_HOST}:${ports.server}`,
    previewUrl: `http://${LOOPBACK_HOST}:${ports.preview}`,
    mailPageUrl: `http://${LOOPBACK_HOST}:${ports.mailPage}`,
    databaseUrl: getDatabaseUrl(profile),
    redisUrl: process.env.REDIS_URL || DEFAULT_REDIS_URL,
    dataDirectory,
    serverBinaryPath: path.join(ROOT_DIRECTORY, '.cache', 'bin', profile, 'entente'),
    serverLogPath: path.join(dataDirectory, 'server.log'),
  };
}
