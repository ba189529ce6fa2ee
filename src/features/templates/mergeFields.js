/** The server's merge fields, repeated so that a template can be written and checked offline. */
export const MERGE_FIELDS = [
  { name: 'firstName', label: 'First name', group: 'Contact' },
  { name: 'lastName', label: 'Last name', group: 'Contact' },
  { name: 'fullName', label: 'Full name', group: 'Contact' },
  { name: 'salutation', label: 'Salutation', group: 'Contact' },
  { name: 'roleTitle', label: 'Role', group: 'Contact' },
  { name: 'email', label: 'E-mail', group: 'Contact' },
  { name: 'phone', label: 'Phone', group: 'Contact' },
  { name: 'mobilePhone', label: 'Mobile phone', group: 'Contact' },
  { name: 'organization', label: 'Organization name', group: 'Organization' },
  { name: 'regNo', label: 'Registration number', group: 'Organization' },
  { name: 'website', label: 'Website', group: 'Organization' },
  { name: 'addressBlock', label: 'Full address', group: 'Address' },
  { name: 'address', label: 'Street and number', group: 'Address' },
  { name: 'postcode', label: 'Postcode', group: 'Address' },
  { name: 'city', label: 'City', group: 'Address' },
  { name: 'region', label: 'Region', group: 'Address' },
  { name: 'country', label: 'Country', group: 'Address' },
  { name: 'saleTitle', label: 'Sale title', group: 'Sale' },
  { name: 'saleAmount', label: 'Amount', group: 'Sale' },
  { name: 'expectedClose', label: 'Expected close', group: 'Sale' },
  { name: 'validUntil', label: 'Valid until', group: 'Sale' },
  { name: 'senderName', label: 'Your name', group: 'You' },
  { name: 'senderEmail', label: 'Your e-mail', group: 'You' },
  { name: 'workspace', label: 'Your company', group: 'You' },
  { name: 'workspaceAddress', label: "Your company's address", group: 'You' },
  { name: 'today', label: "Today's date", group: 'You' },
];

const TOKEN_PATTERN = /\{\{([^{}|]*)(?:\|[^{}]*)?\}\}/g;

function findField(name) {
  return MERGE_FIELDS.find((field) => field.name === name.trim());
}

export function listTokenNames(text) {
  return [...text.matchAll(TOKEN_PATTERN)].map((match) => match[1].trim());
}

/** Returns the message for the first token of `text` that is not a merge field, or null. */
export function findTokenError(text) {
  const unknownName = listTokenNames(text).find((name) => !findField(name));
  return unknownName === undefined
    ? null
    : `{{${unknownName}}} isn’t a merge field. Remove it or choose one from the list.`;
}

/** Returns `text` with each token as its label: "Dear [First name]". */
export function replaceTokensWithLabels(text) {
  return text.replace(TOKEN_PATTERN, (_token, name) => `[${findField(name)?.label ?? name}]`);
}

/** Returns the warning for fields that a merge left empty, or null. */
export function describeEmptyFields(names) {
  const labels = names.map((name) => findField(name)?.label ?? name);
  return labels.length > 0 ? `Left empty: ${labels.join(', ')}.` : null;
}
