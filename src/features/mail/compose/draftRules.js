import { convertHtmlToText, isEmailAddress } from '../../../components';

const RECIPIENT_FIELDS = ['to', 'cc', 'bcc'];
const MAX_RECIPIENT_COUNT = 50;
const MAX_ATTACHMENT_COUNT = 20;
const MAX_ATTACHMENT_BYTES = 25 * 1024 * 1024;

/** The fields of POST /outgoing-mails. */
const EMPTY_MAIL = {
  to: [],
  cc: [],
  bcc: [],
  subject: '',
  body: '',
  attachments: [],
  parentId: null,
  isForward: false,
  contactId: null,
  organizationId: null,
  saleId: null,
};

export const EMPTY_DRAFT = {
  ...EMPTY_MAIL,
  /** What is typed in each recipient field and is not a chip yet. */
  typedText: {},
  failureReason: '',
  /** The draft was handed to the phone's mail app, and the user has not said whether it was sent. */
  isHandedOff: false,
};

export function pickMailFields(draft) {
  return Object.fromEntries(Object.keys(EMPTY_MAIL).map((name) => [name, draft[name]]));
}

/** Returns the addresses in typed or pasted text, such as `Ana <ana@x.example>; bo@y.example`. */
export function parseRecipients(text) {
  return text
    .replace(/(?:"[^"]*"|[^,;<>@])*<([^<>]*)>/g, ' $1 ')
    .split(/[\s,;]+/)
    .filter(Boolean)
    .map((email) => email.toLowerCase());
}

/** Returns `draft` with what is typed in its recipient fields added to their lists. */
export function commitTypedText(draft) {
  const lists = RECIPIENT_FIELDS.map((name) => [
    name,
    [...new Set([...draft[name], ...parseRecipients(draft.typedText[name] ?? '')])],
  ]);
  return { ...draft, ...Object.fromEntries(lists), typedText: {} };
}

function findRecipientError(emails) {
  const invalidEmail = emails.find((email) => !isEmailAddress(email));
  if (invalidEmail) {
    return `“${invalidEmail}” isn’t an e-mail address.`;
  }
  return emails.length > MAX_RECIPIENT_COUNT
    ? 'Use a campaign to write to more than 50 people.'
    : null;
}

function findAttachmentError(attachments) {
  if (attachments.length > MAX_ATTACHMENT_COUNT) {
    return 'Attach at most 20 files.';
  }
  const totalBytes = attachments.reduce((sum, attachment) => sum + attachment.sizeBytes, 0);
  return totalBytes > MAX_ATTACHMENT_BYTES
    ? 'The attachments are larger than 25 MB together.'
    : null;
}

/** Returns the messages that block sending, by field name. */
export function validateDraft(draft) {
  const errors = {
    to: draft.to.length === 0 ? 'Add a recipient.' : findRecipientError(draft.to),
    cc: findRecipientError(draft.cc),
    bcc: findRecipientError(draft.bcc),
    subject: draft.subject.trim() === '' ? 'Enter a subject.' : null,
    attachments: findAttachmentError(draft.attachments),
  };
  return Object.fromEntries(Object.entries(errors).filter(([, message]) => message));
}

/** Compares the body as text, because an editor rewrites HTML as soon as it loads it. */
export function hasSameContent(first, second) {
  const serializeDraft = (draft) =>
    JSON.stringify({
      ...pickMailFields(commitTypedText(draft)),
      body: convertHtmlToText(draft.body),
    });
  return serializeDraft(first) === serializeDraft(second);
}

/** Returns the RFC 6068 link that opens `draft` in the phone's mail app, as plain text. */
export function buildMailtoLink(draft) {
  const encodeAddresses = (emails) =>
    emails.map((email) => encodeURIComponent(email).replace('%40', '@')).join(',');
  const parameters = {
    cc: encodeAddresses(draft.cc),
    bcc: encodeAddresses(draft.bcc),
    subject: encodeURIComponent(draft.subject),
    body: encodeURIComponent(convertHtmlToText(draft.body).replaceAll('\n', '\r\n')),
  };
  const query = Object.entries(parameters)
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}=${value}`);
  return `mailto:${encodeAddresses(draft.to)}?${query.join('&')}`;
}

export function toAttachment({ id, fileName, mimeType, sizeBytes }) {
  return { id, isUpload: false, name: fileName, mimeType, sizeBytes };
}
