import { object, string } from 'yup';

import { createTextSchema } from '../../../components';
import { NETWORKS } from './networks';
import { parseLink, parseOnNetwork } from './parseLink';

export const MAX_URL_LENGTH = 2000;

const HANDLE_HINTS = {
  mastodon: 'Type the handle with its server, as in @name@server.',
  whatsapp: 'Type the number with its country code, as in +31 6 1234 5678.',
  website: 'Enter a valid web address.',
};

/** Returns the link that the form's `text` and `network` describe for `entity`, or null. */
export function resolveProfile(entity, { text, network }) {
  const link = parseOnNetwork(network, text);
  // LinkedIn keeps people and companies under different paths, and a handle names neither.
  const isCompanyHandle =
    entity === 'organizations' && link?.network === 'linkedin' && !text.includes('/');
  return isCompanyHandle ? parseLink(link.url.replace('/in/', '/company/')) : link;
}

/** Returns the error of a text that is no link, as `{path, message}`. */
function findProblem({ text, network }) {
  if (text.includes(':') || text.includes('/')) {
    return { path: 'text', message: 'Enter a valid web address.' };
  }
  if (!network) {
    return { path: 'network', message: 'Choose the network of this handle.' };
  }
  const message = HANDLE_HINTS[network] ?? `This isn’t a handle on ${NETWORKS[network].label}.`;
  return { path: 'text', message };
}

export function createProfileSchema(entity) {
  return object({
    text: createTextSchema(MAX_URL_LENGTH).required('Paste a link or type a handle.'),
    network: string().nullable(),
  }).test('link', (values, { createError }) =>
    !values.text || resolveProfile(entity, values) ? true : createError(findProblem(values)),
  );
}
