import { boolean, object, string } from 'yup';

import { canDeleteRecord, convertHtmlToText, createTextSchema } from '../../components';
import { findTokenError, replaceTokensWithLabels } from './mergeFields';

export const TEMPLATE_KINDS = {
  email: {
    label: 'E-mail',
    noun: 'e-mail template',
    icon: 'email-outline',
    tone: 'primary',
    purpose: 'Write an introduction or a follow-up once, and send it with each contact’s own name.',
    initialBody: '',
  },
  letter: {
    label: 'Letter',
    noun: 'letter template',
    icon: 'file-document-outline',
    tone: 'info',
    purpose: 'Write a letter once, and print it for one contact or for a whole list.',
    initialBody: '',
  },
  label: {
    label: 'Label',
    noun: 'label template',
    icon: 'label-outline',
    tone: 'warning',
    purpose: 'Choose which lines go on an address label.',
    initialBody: '{{organization}}\n{{fullName}}\n{{addressBlock}}',
  },
};

export function canShareTemplates(user) {
  return user.role !== 'sales';
}

export function canEditTemplate(user, template) {
  return !template.shared || canShareTemplates(user);
}

export function canDeleteTemplate(user, template) {
  return canEditTemplate(user, template) && canDeleteRecord(user, template);
}

function getBodyText({ kind, body }) {
  return kind === 'email' ? convertHtmlToText(body) : body;
}

/** Returns the subject, or else the start of the text, with its fields named in users' words. */
export function summarizeTemplate(template) {
  const text = template.subject || getBodyText(template);
  return replaceTokensWithLabels(text).replace(/\s+/g, ' ');
}

function checkTokens(text, { createError }) {
  const message = findTokenError(text ?? '');
  // A function, because yup would read "{{name}}" after a dollar sign as a placeholder.
  return message ? createError({ message: () => message }) : true;
}

export const templateSchema = object({
  kind: string().required(),
  name: createTextSchema(200).required('Enter a name.'),
  subject: createTextSchema(500).test('tokens', checkTokens),
  body: string()
    .max(100_000, 'This text is too long.')
    .test('tokens', checkTokens)
    .test('text', 'Write the text.', (_body, { parent }) => getBodyText(parent).trim() !== ''),
  shared: boolean(),
});
