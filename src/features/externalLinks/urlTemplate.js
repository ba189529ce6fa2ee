import { RECORD_TYPES } from './linkFields';

// The scheme and the host take no token, so that a record's value cannot choose the site.
const URL_PATTERN = /^https?:\/\/[^/?#{}@\\\s]+([/?#]\S*)?$/i;
const TOKEN_PATTERN = /\{\{(\w+)\}\}/g;

function listTokenNames(urlTemplate) {
  return [...new Set([...urlTemplate.matchAll(TOKEN_PATTERN)].map(([, name]) => name))];
}

/** Returns what is wrong with a link's template, in the user's words, or null. */
export function findTemplateError({ urlTemplate, appliesTo }) {
  if (!URL_PATTERN.test(urlTemplate)) {
    return "Start with https:// or http:// and the site's name, and use no spaces.";
  }
  if (urlTemplate.replace(TOKEN_PATTERN, '').includes('{{')) {
    return 'Write a field as {{name}}.';
  }
  const fieldNames = Object.keys(RECORD_TYPES[appliesTo].fields);
  const unknownName = listTokenNames(urlTemplate).find((name) => !fieldNames.includes(name));
  return unknownName ? `These records have no field {{${unknownName}}}.` : null;
}

/** Returns `{url}` with each token replaced by its URL-encoded value, or `{error}`. */
export function buildLinkUrl(link, values) {
  const templateError = findTemplateError(link);
  if (templateError) {
    return { error: templateError };
  }
  const missingLabels = listTokenNames(link.urlTemplate)
    .filter((name) => !values[name])
    .map((name) => RECORD_TYPES[link.appliesTo].fields[name]);
  if (missingLabels.length > 0) {
    return { error: `Fill in first: ${missingLabels.join(', ')}.` };
  }
  return {
    url: link.urlTemplate.replace(TOKEN_PATTERN, (_token, name) =>
      encodeURIComponent(values[name]),
    ),
  };
}

export function getHost(url) {
  return url.split(/[/?#]/)[2];
}
