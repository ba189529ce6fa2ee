import path from 'node:path';
import { build, createServer, preview } from 'vite';
import { ROOT_DIRECTORY } from './settings.mjs';

function getViteOptions(settings) {
  const address = { host: settings.loopbackHost, port: settings.ports.preview, strictPort: true };
  return {
    configFile: path.join(ROOT_DIRECTORY, 'dev/preview/vite.config.mjs'),
    logLevel: 'warn',
    define: { 'import.meta.env.VITE_SERVER_PORT': settings.ports.server },
    build: { outDir: path.join(settings.dataDirectory, 'preview') },
    server: address,
    preview: address,
  };
}

/** Serves the app from source, and reloads it when a file changes. */
export async function startDevelopmentPreview(settings) {
  const server = await createServer(getViteOptions(settings));
  await server.listen();
  return { stop: () => server.close() };
}

export async function buildPreview(settings) {
  await build(getViteOptions(settings));
}

export async function startProductionPreview(settings) {
  await buildPreview(settings);
  const server = await preview(getViteOptions(settings));
  return { stop: () => server.close() };
}
