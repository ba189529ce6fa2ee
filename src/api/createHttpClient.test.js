import { createFakeNetwork } from '../testing/createFakeNetwork';
import { createHttpClient } from './createHttpClient';

async function sendFailingRequest(response) {
  const network = createFakeNetwork();
  network.respondTo('GET', '/search', response);
  const sendRequest = createHttpClient({ serverUrl: 'https://crm.example', network });
  const result = sendRequest({ method: 'get', url: '/search' }).catch((error) => error);
  await jest.runAllTimersAsync();
  return { error: await result, requestCount: network.listRequests('GET', '/search').length };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['a network error', null],
  ['a 500', { status: 500 }],
  ['a 503', { status: 503 }],
])('retries %s three times', async (_name, response) => {
  expect((await sendFailingRequest(response)).requestCount).toBe(4);
});

test.each([403, 422])("gives the server's message for a %i without a retry", async (status) => {
  const body = { code: 'refused', message: 'Only the owner can do this.' };

  const { error, requestCount } = await sendFailingRequest({ status, body });

  expect(error).toMatchObject({ status, message: 'Only the owner can do this.' });
  expect(requestCount).toBe(1);
});

test('gives each attempt a timeout of 15 seconds', async () => {
  const httpAdapter = jest.fn(createFakeNetwork().httpAdapter);
  const sendRequest = createHttpClient({
    serverUrl: 'https://crm.example',
    network: { httpAdapter },
  });

  await sendRequest({ method: 'get', url: '/sync/status' });

  expect(httpAdapter.mock.calls[0][0].timeout).toBe(15_000);
});
