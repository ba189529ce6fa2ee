const PAGE_SIZE = 2000;

export class ApiError extends Error {
  constructor(requestLine, status, body) {
    super(`${requestLine} returned ${status}: ${JSON.stringify(body)}`);
    this.status = status;
    this.body = body;
  }
}

async function readBody(response) {
  const text = await response.text();
  const isJson = response.headers.get('content-type')?.includes('json');
  return isJson && text !== '' ? JSON.parse(text) : text;
}

/** A client for scripts and tests. Each call returns the response body or throws an ApiError. */
export function createApiClient(serverUrl, accessToken) {
  async function sendRequest(method, path, body) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(serverUrl + path, {
      method,
      headers: {
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const responseBody = await readBody(response);
    if (!response.ok) {
      throw new ApiError(`${method} ${path}`, response.status, responseBody);
    }
    return responseBody;
  }

  return {
    get: (path) => sendRequest('GET', path),
    post: (path, body) => sendRequest('POST', path, body),
    put: (path, body) => sendRequest('PUT', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
    delete: (path) => sendRequest('DELETE', path),

    getRecord: (entity, id) => sendRequest('GET', `/${entity}/${id}`),
    createRecord: (entity, fields) => sendRequest('POST', `/${entity}`, fields),
    updateRecord: (entity, { id, updatedAt }, fields) =>
      sendRequest('PATCH', `/${entity}/${id}`, { ...fields, updatedAt }),
    deleteRecord: (entity, { id, updatedAt }) =>
      sendRequest('DELETE', `/${entity}/${id}?${new URLSearchParams({ updatedAt })}`),

    async listRecords(entity) {
      const records = [];
      let cursor = null;
      do {
        const query = new URLSearchParams({ limit: PAGE_SIZE, ...(cursor && { cursor }) });
        const page = await sendRequest('GET', `/${entity}?${query}`);
        records.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor);
      return records;
    },

    /** Posts multipart fields, followed by file, a File. */
    uploadFile(path, fields, file) {
      const formData = new FormData();
      Object.entries(fields).forEach(([name, value]) => formData.append(name, value));
      formData.append('file', file);
      return sendRequest('POST', path, formData);
    },
  };
}
