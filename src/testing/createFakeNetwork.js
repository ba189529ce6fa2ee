import { AxiosError, AxiosHeaders } from 'axios';

/**
 * Creates the platform's `network` for Jest. It has no business rules: it serves the records that a
 * test gives it to the sync pull, and echoes record writes. Anything else needs `respondTo`.
 */
export function createFakeNetwork(initialRecords = {}) {
  const recordsByEntity = new Map();
  const routes = [];
  const sockets = new Set();
  const requests = [];
  let clockMs = Date.parse('2020-01-01T00:00:00Z');
  let syncEpoch = 'first';

  function storeRecord(entity, fields) {
    if (!recordsByEntity.has(entity)) {
      recordsByEntity.set(entity, new Map());
    }
    const records = recordsByEntity.get(entity);
    clockMs += 1;
    const now = new Date(clockMs).toISOString();
    const record = {
      createdAt: now,
      ...records.get(fields.id),
      updatedAt: now,
      ...fields,
      syncTimestamp: now,
    };
    records.set(record.id, record);
    return record;
  }

  function listRecords(entity) {
    return [...(recordsByEntity.get(entity)?.values() ?? [])].sort((left, right) =>
      left.syncTimestamp.localeCompare(right.syncTimestamp),
    );
  }

  function listChanges(entity, { updatedSince }) {
    const items = listRecords(entity)
      .filter((record) => Date.parse(record.syncTimestamp) > Date.parse(updatedSince))
      .map((record) => (record.deletedAt ? toTombstone(record) : record));
    return { items, nextCursor: null };
  }

  function getSyncStatus() {
    const entries = [...recordsByEntity.keys()].map((entity) => [
      entity,
      listRecords(entity).at(-1).syncTimestamp,
    ]);
    return { syncEpoch, entities: Object.fromEntries(entries) };
  }

  function getDefaultResponse({ method, url, params, body }) {
    const [, entity, id, action] = url.split('/');
    const { updatedAt: _updatedAt, ...fields } = body ?? {};
    if (url === '/sync/status') {
      return { body: getSyncStatus() };
    } else if (method === 'GET' && (params.updatedSince || params.startFrom)) {
      return { body: listChanges(entity, params) };
    } else if (method === 'POST' && !id && fields.id) {
      return { status: 201, body: storeRecord(entity, fields) };
    } else if (method === 'POST' && action === 'restore') {
      return { body: storeRecord(entity, { id, deletedAt: null }) };
    } else if (method === 'PATCH' && !action) {
      return { body: storeRecord(entity, { ...fields, id }) };
    } else if (method === 'DELETE' && !action) {
      storeRecord(entity, { id, deletedAt: new Date(clockMs).toISOString() });
      return { status: 204 };
    }
    return {
      status: 404,
      body: { code: 'not_found', message: `No response for ${method} ${url}` },
    };
  }

  async function httpAdapter(config) {
    const request = {
      method: config.method.toUpperCase(),
      url: config.url,
      params: config.params ?? {},
      headers: config.headers.toJSON(),
      body: config.data ? JSON.parse(config.data) : undefined,
    };
    requests.push(request);
    const route = routes.findLast(
      ({ method, url }) => method === request.method && url === request.url,
    );
    const respondByDefault = () => getDefaultResponse(request);
    const result = route ? await route.respond(request, respondByDefault) : respondByDefault();
    if (result === null) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const { status = 200, body, headers } = result;
    const response = {
      status,
      data: JSON.stringify(body),
      headers: new AxiosHeaders(headers),
      config,
    };
    if (status >= 300) {
      throw new AxiosError(`status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  }

  function createWebSocket() {
    const socket = { close: () => sockets.delete(socket) };
    sockets.add(socket);
    Promise.resolve().then(() => socket.onopen?.());
    return socket;
  }

  function publish(entities) {
    sockets.forEach((socket) => socket.onmessage?.({ data: JSON.stringify({ entities }) }));
  }

  for (const [entity, records] of Object.entries(initialRecords)) {
    records.forEach((record) => storeRecord(entity, record));
  }

  return {
    httpAdapter,
    createWebSocket,
    publish,
    listRecords,

    /** Returns the `{method, url, params, headers, body}` of the requests to one route. */
    listRequests: (method, url) =>
      requests.filter((request) => request.method === method && request.url === url),

    /**
     * Answers a route with `{status, body}`, or with null for a network error. `response` may be a
     * function of the request and of a function that gives the default response.
     */
    respondTo(method, url, response) {
      const respond = typeof response === 'function' ? response : () => response;
      routes.push({ method, url, respond });
    },

    /** Creates or changes a record as a colleague would, and announces it on the socket. */
    changeRecord(entity, fields) {
      const record = storeRecord(entity, fields);
      publish([entity]);
      return record;
    },

    /** Drops every record and changes the sync epoch, as a restore from an empty backup does. */
    resetRecords() {
      recordsByEntity.clear();
      syncEpoch = `after ${clockMs}`;
    },
  };
}

function toTombstone({ id, syncTimestamp, deletedAt, mergedIntoId }) {
  return { id, syncTimestamp, deletedAt, mergedIntoId };
}
