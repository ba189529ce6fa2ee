import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { prepareDatabase } from './database.mjs';
import { importModules } from './importModules.mjs';
import { startMetro } from './metro.mjs';
import { requireFreePort, requireGo, requireRedis } from './prerequisites.mjs';
import { startDevelopmentPreview, startProductionPreview } from './preview.mjs';
import { buildServer, startServer } from './server.mjs';
import { ROOT_DIRECTORY } from './settings.mjs';

async function checkPrerequisites(settings, includeMetro) {
  requireGo();
  await requireRedis(settings.redisUrl);
  const { metro, ...otherPorts } = settings.ports;
  for (const port of [...Object.values(otherPorts), ...(includeMetro ? [metro] : [])]) {
    await requireFreePort(settings.loopbackHost, port);
  }
}

/**
 * Starts the stand-in services, the server and the preview for one profile.
 * With reset, the profile's database and files are deleted first.
 */
export async function startStack(settings, { reset, includePreview = true, includeMetro = false }) {
  await checkPrerequisites(settings, includeMetro);
  await prepareDatabase(settings.databaseUrl, { reset });
  if (reset) {
    rmSync(settings.dataDirectory, { recursive: true, force: true });
  }
  mkdirSync(settings.dataDirectory, { recursive: true });
  buildServer(settings);

  const components = [];
  async function stop() {
    while (components.length > 0) {
      await components.pop().stop();
    }
  }

  try {
    for (const { startService } of await importModules(path.join(ROOT_DIRECTORY, 'dev/services'))) {
      components.push(await startService(settings));
    }
    const services = [...components];
    const environments = services.map((service) => service.serverEnvironment);
    const server = await startServer(settings, Object.assign({}, ...environments));
    components.push(server);

    if (includePreview) {
      const startPreview =
        settings.profile === 'dev' ? startDevelopmentPreview : startProductionPreview;
      components.push(await startPreview(settings));
    }
    if (includeMetro) {
      components.push(startMetro(settings));
    }
    return { services, serverProcessId: server.processId, serverExited: server.exited, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
