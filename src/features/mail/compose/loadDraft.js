import { selectRecord, selectRecordsByIds } from '../../../database';
import { buildMergeRequest, listTokenNames } from '../../templates';
import { selectContactsByEmails } from '../queries';
import { EMPTY_DRAFT, toAttachment } from './draftRules';
import { readDraft } from './drafts';
import { buildResponse } from './responses';

const BLANK_LINE = '<p><br></p>';

export function hasTokens({ subject, body }) {
  return listTokenNames(subject + body).length > 0;
}

/**
 * Fills the merge fields of `text` ({subject, body}) for the first contact among the recipients of
 * `draft`. Without such a contact it resolves to null; the server then merges when it sends.
 */
export async function mergeForRecipient({ apiClient, database }, text, draft) {
  const [contact] = await selectContactsByEmails(database, draft.to);
  if (!contact) {
    return null;
  }
  const links = {
    contactId: contact.id,
    organizationId: draft.organizationId,
    saleId: draft.saleId,
  };
  return apiClient.request({
    ...buildMergeRequest({ ...text, kind: 'email' }, links),
    idempotencyKey: null,
  });
}

async function buildNewMail(database, params) {
  const sale = await selectRecord(database, 'sales', params.saleId);
  const contact = await selectRecord(database, 'contacts', params.contactId ?? sale?.contactId);
  const organization = await selectRecord(
    database,
    'organizations',
    params.organizationId ?? sale?.organizationId,
  );
  const documents = await selectRecordsByIds(database, 'documents', params.documentIds ?? []);
  const email = contact ? contact.email : organization?.email;
  return {
    to: params.to ?? (email ? [email] : []),
    subject: params.subject ?? sale?.title ?? '',
    body: params.body ?? '',
    attachments: documents.map(toAttachment),
    contactId: contact?.id ?? null,
    organizationId: organization?.id ?? null,
    saleId: sale?.id ?? null,
  };
}

/**
 * Returns the draft that the parameters of the route MailCompose describe, or null for a `draftId`
 * that no longer exists.
 */
export async function loadDraft({ account, user, isOnline, createUuid }, params) {
  const { database } = account;
  if (params.draftId) {
    return readDraft(database, params.draftId);
  }
  const parent = await selectRecord(database, 'correspondence', params.parentId);
  const fields = parent
    ? buildResponse(parent, params.mode, user)
    : await buildNewMail(database, params);
  const draft = { ...EMPTY_DRAFT, ...fields, id: createUuid() };
  // If this fails, the tokens stay in the text and the server fills them when it sends.
  const merged =
    isOnline && !parent && hasTokens(draft)
      ? await mergeForRecipient(account, draft, draft).catch(() => null)
      : null;
  const { subject, body } = merged ?? draft;
  const signature = (await selectRecord(database, 'mail-signatures', user.id))?.body;
  return {
    ...draft,
    subject,
    body: signature ? (body || BLANK_LINE) + BLANK_LINE + signature : body,
  };
}
