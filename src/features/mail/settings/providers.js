import { boolean, object, string } from 'yup';

import { createEmailSchema, createIntegerSchema, createTextSchema } from '../../../components';

export const DEFAULT_PORTS = { tls: 993, starttls: 143 };

const HOSTS_BY_DOMAIN = {
  'gmail.com': 'imap.gmail.com',
  'googlemail.com': 'imap.gmail.com',
  'icloud.com': 'imap.mail.me.com',
  'me.com': 'imap.mail.me.com',
  'yahoo.com': 'imap.mail.yahoo.com',
  'outlook.com': 'outlook.office365.com',
  'hotmail.com': 'outlook.office365.com',
  'live.com': 'outlook.office365.com',
};

/** Returns the likely IMAP server of an address, or "" while the address has no domain. */
export function suggestHost(address) {
  const domain = address.trim().toLowerCase().split('@')[1];
  return domain ? (HOSTS_BY_DOMAIN[domain] ?? `imap.${domain}`) : '';
}

export function isMicrosoftHost(host) {
  return /\.(office365|outlook)\.com$/i.test(host.trim());
}

export const mailboxSchema = object({
  address: createEmailSchema().required('Enter the e-mail address.'),
  password: string(),
  host: createTextSchema(253).required('Enter the server’s name.'),
  port: createIntegerSchema(1, 65535).required('Enter the port.'),
  security: string().required(),
  username: createTextSchema(254).required('Enter the user name.'),
  archivesKnownContacts: boolean(),
});
