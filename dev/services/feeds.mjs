import { once } from 'node:events';
import { createServer } from 'node:http';

import { REMOVED_FEED_PATH, SAMPLE_FEEDS, SAMPLE_SITE } from '../seed/data/feeds.mjs';
import { buildConnectionsCsv, SAMPLE_CONNECTIONS } from '../seed/data/linkedIn.mjs';

const PORT_OFFSET = 6;
const HOUR_MS = 60 * 60 * 1000;
const EXPORT_PATH = '/Connections.csv';

export function getFeedsUrl({ loopbackHost, basePort }) {
  return `http://${loopbackHost}:${basePort + PORT_OFFSET}`;
}

function renderFeed(origin, path, startedAt) {
  const feed = SAMPLE_FEEDS[path];
  const isAtom = path.endsWith('.atom');
  const entries = feed.posts.map(([hourCount, title, text], index) => {
    const date = new Date(startedAt - hourCount * HOUR_MS);
    const url = `${origin}/posts${path}/${index}`;
    return isAtom
      ? `<entry><id>${url}</id><title>${title}</title><link href="${url}"/><updated>${date.toISOString()}</updated><summary>${text}</summary></entry>`
      : `<item><guid>${url}</guid><title>${title}</title><link>${url}</link><pubDate>${date.toUTCString()}</pubDate><description>${text}</description></item>`;
  });
  const content = `<title>${feed.title}</title>${entries.join('')}`;
  return isAtom
    ? `<feed xmlns="http://www.w3.org/2005/Atom">${content}</feed>`
    : `<rss version="2.0"><channel>${content}</channel></rss>`;
}

function renderIndex(head = '') {
  const paths = [SAMPLE_SITE.path, ...Object.keys(SAMPLE_FEEDS), REMOVED_FEED_PATH, EXPORT_PATH];
  const links = paths.map((path) => `<li><a href="${path}">${path}</a></li>`).join('');
  return `<!doctype html><title>Sample feeds</title>${head}<h1>Sample feeds</h1><ul>${links}</ul>`;
}

/** Serves the sample feeds, a site that links to one, and a sample LinkedIn export. */
export async function startService(settings) {
  const origin = getFeedsUrl(settings);
  const startedAt = Date.now();

  function getResponse(path) {
    if (Object.hasOwn(SAMPLE_FEEDS, path)) {
      return { type: 'application/xml', body: renderFeed(origin, path, startedAt) };
    }
    if (path === EXPORT_PATH) {
      return { type: 'text/csv', body: buildConnectionsCsv(SAMPLE_CONNECTIONS) };
    }
    const feedLink = `<link rel="alternate" type="application/rss+xml" href="${SAMPLE_SITE.feedPath}">`;
    return {
      status: path === REMOVED_FEED_PATH ? 410 : 200,
      type: 'text/html',
      body: renderIndex(path === SAMPLE_SITE.path ? feedLink : ''),
    };
  }

  const server = createServer((request, response) => {
    const { status = 200, type, body } = getResponse(request.url);
    response.writeHead(status, { 'Content-Type': `${type}; charset=utf-8` }).end(body);
  });
  await once(server.listen(settings.basePort + PORT_OFFSET, settings.loopbackHost), 'listening');

  return {
    name: 'Sample feeds',
    address: origin,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
