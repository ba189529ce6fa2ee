import { waitUntil } from '../stack/processes.mjs';
import { createApiClient } from './createApiClient.mjs';

/** Reads what the server sent. A message has subject, text, html, headers, to and attachments. */
export function createMailSinkClient(settings) {
  const sinkApi = createApiClient(`${settings.mailPageUrl}/api`);

  /** Returns the messages to the address `to`, newest first; subject is an optional RegExp. */
  async function listMessages({ to, subject = /(?:)/ }) {
    const messages = await sinkApi.get('/email');
    return messages
      .filter((message) => message.envelope.to.some(({ address }) => address === to))
      .filter((message) => subject.test(message.subject))
      .reverse();
  }

  function waitForMessage(filter) {
    return waitUntil(async () => (await listMessages(filter))[0], {
      description: `a message to ${filter.to}`,
    });
  }

  return { listMessages, waitForMessage };
}
