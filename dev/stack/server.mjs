import { execFile, spawnSync } from 'node:child_process';
import { closeSync, mkdirSync, openSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { isResponding, startProcess, waitUntil } from './processes.mjs';
import { ROOT_DIRECTORY } from './settings.mjs';
import { SetupError } from './SetupError.mjs';

export const DEVELOPMENT_SECRET_KEY = 'development-only-secret-key-0123456789abcdef';

function getStorageDirectory(settings) {
  return path.join(settings.dataDirectory, 'storage');
}

/** The production binary has no development mode; only these settings make it a local one. */
function getServerEnvironment(settings) {
  const { listenHost, loopbackHost, ports } = settings;
  return {
    ...process.env,
    DATABASE_URL: settings.databaseUrl,
    REDIS_URL: settings.redisUrl,
    REDIS_NAMESPACE: `entente-${settings.profile}`,
    SECRET_KEY: DEVELOPMENT_SECRET_KEY,
    LISTEN_ADDRESS: `${listenHost}:${ports.server}`,
    PUBLIC_URL: settings.publicUrl,
    STORAGE_URL: pathToFileURL(getStorageDirectory(settings)).href,
    MAIL_FROM: 'crm@entente.example',
    SMTP_URL: `smtp://${loopbackHost}:${ports.smtp}?tls=none`,
    CORS_ALLOWED_ORIGINS: `${settings.previewUrl},http://localhost:${ports.preview}`,
    // Lets the server reach the stand-ins in dev/services.
    ALLOWED_PRIVATE_NETWORKS: `${loopbackHost}/32`,
  };
}

export function buildServer(settings) {
  console.log('Building the server (the first build takes a minute)…');
  const { status } = spawnSync(
    'go',
    ['build', '-buildvcs=false', '-o', settings.serverBinaryPath, './cmd/entente'],
    { cwd: path.join(ROOT_DIRECTORY, 'server'), stdio: 'inherit' },
  );
  if (status !== 0) {
    throw new SetupError('The server does not build; see the errors above.');
  }
}

export function isServerHealthy(settings) {
  return isResponding(`${settings.serverUrl}/health`);
}

export async function startServer(settings, serviceEnvironment) {
  mkdirSync(getStorageDirectory(settings), { recursive: true });
  const logDescriptor = openSync(settings.serverLogPath, 'w');
  const server = startProcess(settings.serverBinaryPath, ['serve'], {
    env: { ...getServerEnvironment(settings), ...serviceEnvironment },
    stdio: ['ignore', logDescriptor, logDescriptor],
  });
  closeSync(logDescriptor);

  await waitUntil(() => server.hasExited() || isServerHealthy(settings), {
    description: `the server; see ${settings.serverLogPath}`,
    timeoutMs: 120_000,
  });
  if (server.hasExited()) {
    const lastLogLine = readFileSync(settings.serverLogPath, 'utf8').trim().split('\n').at(-1);
    throw new SetupError(`The server exited at start-up: ${lastLogLine}`);
  }
  return server;
}

/** Runs `entente create-tenant`. */
export async function createTenant(settings, { name, admin, currency, timeZone }) {
  const commandArguments = [
    'create-tenant',
    `--name=${name}`,
    `--admin-name=${admin.name}`,
    `--admin-email=${admin.email}`,
    `--currency=${currency}`,
    `--time-zone=${timeZone}`,
  ];
  await promisify(execFile)(settings.serverBinaryPath, commandArguments, {
    env: { ...getServerEnvironment(settings), ADMIN_PASSWORD: admin.password },
  });
}
