import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { getImapSettings } from '../client/createImapClient.mjs';
import { TEST_PASSWORD } from '../seed/logins.mjs';
import { isResponding, startProcess, waitUntil } from '../stack/processes.mjs';
import { ROOT_DIRECTORY } from '../stack/settings.mjs';

const SOURCE_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/imap');

/** Naming the files lets a package outside the server's directory use the server's Go module. */
function buildStandIn(binaryPath) {
  const sourcePaths = readdirSync(SOURCE_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.go'))
    .map((fileName) => path.join(SOURCE_DIRECTORY, fileName));
  execFileSync('go', ['build', '-buildvcs=false', '-o', binaryPath, ...sourcePaths], {
    cwd: path.join(ROOT_DIRECTORY, 'server'),
    stdio: 'inherit',
  });
}

/** An IMAP server with a mailbox for every address, and a web page that delivers mail to it. */
export async function startService(settings) {
  const { host, port, pageUrl } = getImapSettings(settings);
  const binaryPath = path.join(path.dirname(settings.serverBinaryPath), 'imap');
  const certificatePath = path.join(settings.dataDirectory, 'imap-certificate.pem');
  buildStandIn(binaryPath);

  const standIn = startProcess(
    binaryPath,
    [
      `-imap-address=${host}:${port}`,
      `-page-address=${new URL(pageUrl).host}`,
      `-certificate-path=${certificatePath}`,
      `-password=${TEST_PASSWORD}`,
    ],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  await waitUntil(() => isResponding(pageUrl), { description: `the IMAP stand-in at ${pageUrl}` });
  return {
    name: 'Incoming mail',
    address: pageUrl,
    serverEnvironment: { IMAP_CA_FILE: certificatePath },
    stop: standIn.stop,
  };
}
