import { once } from 'node:events';
import { createServer } from 'node:http';

export function getBackOfficeUrl(settings) {
  return `http://${settings.loopbackHost}:${settings.basePort + 12}`;
}

/** Stands in for the systems that external links open: it shows what it was asked for. */
export async function startService(settings) {
  const address = getBackOfficeUrl(settings);
  const server = createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url, address);
    const lines = [...searchParams].map(([name, value]) => `${name}: ${value}`);
    response.setHeader('Content-Type', 'text/plain; charset=utf-8');
    response.end([`Back office ${pathname}`, '', ...lines].join('\n'));
  });
  await once(server.listen(new URL(address).port, settings.loopbackHost), 'listening');
  return { name: 'Back office', address, stop: () => server.close().closeAllConnections() };
}
