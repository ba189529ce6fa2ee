import { TEST_PASSWORD } from '../seed/logins.mjs';

export function getImapSettings({ loopbackHost, basePort }) {
  return {
    host: loopbackHost,
    port: basePort + 5,
    pageUrl: `http://${loopbackHost}:${basePort + 15}`,
  };
}

/** Returns a plain-text message in RFC 5322 form. headers maps field names to ASCII values. */
export function buildMessage(headers, text) {
  const fields = { 'Content-Type': 'text/plain; charset=utf-8', ...headers };
  const lines = Object.entries(fields).map(([name, value]) => `${name}: ${value}`);
  return [...lines, '', ...text.split('\n'), ''].join('\r\n');
}

/** A client of the IMAP stand-in. */
export function createImapClient(settings) {
  const { host, port, pageUrl } = getImapSettings(settings);
  return {
    /** Returns the body of PUT /mailboxes/{kind} for the mailbox of address. */
    getAccount(address) {
      return { address, host, port, security: 'tls', username: address, password: TEST_PASSWORD };
    },

    async deliver(mailbox, message, folder = 'INBOX') {
      const response = await fetch(
        `${pageUrl}/messages?${new URLSearchParams({ mailbox, folder })}`,
        {
          method: 'POST',
          body: message,
        },
      );
      const responseText = await response.text();
      if (!response.ok) {
        throw new Error(`Delivery to ${mailbox} in ${folder} failed: ${responseText}`);
      }
    },
  };
}
