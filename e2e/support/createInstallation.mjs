import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { copyFileSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import net from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { dropDatabase, prepareDatabase } from '../../dev/stack/database.mjs';
import { startProcess, waitUntil } from '../../dev/stack/processes.mjs';
import { DEVELOPMENT_SECRET_KEY, isServerHealthy } from '../../dev/stack/server.mjs';

async function findFreePort(host) {
  const listener = net.createServer().listen(0, host);
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

/**
 * Copies the server's binary to an empty directory, and gives it a database, a port and a file store
 * of its own. The server's whole environment is its documented settings and PostgreSQL's credentials.
 */
export async function createInstallation(settings) {
  const name = randomUUID().slice(0, 8);
  const directory = mkdtempSync(path.join(tmpdir(), 'entente-'));
  const binaryDirectory = path.join(directory, 'bin');
  const storageDirectory = path.join(directory, 'storage');
  mkdirSync(binaryDirectory);
  copyFileSync(settings.serverBinaryPath, path.join(binaryDirectory, 'entente'));

  const databaseUrl = new URL(settings.databaseUrl);
  databaseUrl.pathname += `_${name}`;
  await prepareDatabase(databaseUrl.href, { reset: false });
  const address = `${settings.loopbackHost}:${await findFreePort(settings.loopbackHost)}`;
  const serverUrl = `http://${address}`;
  const environment = {
    PGPASSWORD: process.env.PGPASSWORD,
    DATABASE_URL: databaseUrl.href,
    REDIS_URL: settings.redisUrl,
    SECRET_KEY: DEVELOPMENT_SECRET_KEY,
    LISTEN_ADDRESS: address,
    PUBLIC_URL: serverUrl,
    STORAGE_URL: `file://${storageDirectory}`,
    MAIL_FROM: 'crm@entente.example',
    SMTP_URL: `smtp://${settings.loopbackHost}:${settings.ports.smtp}?tls=none`,
    REDIS_NAMESPACE: `entente-${name}`,
    DATABASE_MAX_CONNECTIONS: '4',
    LOG_LEVEL: 'error',
  };
  let server;

  return {
    serverUrl,

    async startServer() {
      const options = { cwd: binaryDirectory, env: environment, stdio: 'inherit' };
      server = startProcess('./entente', ['serve'], options);
      await waitUntil(() => isServerHealthy({ serverUrl }), { description: serverUrl });
    },

    stopServer: () => server.stop(),

    /** Runs shell commands with the server's settings, and with `entente` on the PATH. */
    runScript(script, variables) {
      const PATH = `${binaryDirectory}${path.delimiter}${process.env.PATH}`;
      const options = { cwd: directory, env: { ...environment, ...variables, PATH } };
      return promisify(execFile)('sh', ['-e', '-c', script], options);
    },

    /** Leaves an empty database and no files. */
    async deleteData() {
      await prepareDatabase(databaseUrl.href, { reset: true });
      rmSync(storageDirectory, { recursive: true });
    },

    async remove() {
      await server?.stop();
      await dropDatabase(databaseUrl.href);
      rmSync(directory, { recursive: true });
    },
  };
}
