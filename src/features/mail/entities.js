import { convertHtmlToText } from '../../components';
import { getSubject } from './formatMail';

const STATUS_NAMES = { archived: 'Archived', review: 'To review', dismissed: 'Dismissed' };

const correspondenceEntity = {
  name: 'correspondence',
  noun: 'message',
  icon: 'email-outline',
  editorRoute: 'MailLinks',
  getTitle: getSubject,
  defaults: {
    direction: 'out',
    channel: 'email',
    kind: 'personal',
    status: 'archived',
    source: 'manual',
    subject: '',
    from: '',
    fromName: '',
    to: [],
    cc: [],
    replyTo: [],
    contactIds: [],
    organizationId: null,
    saleId: null,
    documentId: null,
    attachments: [],
    deliveryStatuses: [],
  },
  deriveFields: (item) => ({
    threadId: item.threadId ?? item.id,
    contactId: item.contactIds[0] ?? null,
    userId: item.userId ?? item.ownerId ?? null,
    snippet: item.source === 'manual' && item.body ? item.body.slice(0, 160) : (item.snippet ?? ''),
  }),
  fields: {
    subject: { label: 'Subject' },
    body: { label: 'Text' },
    sentAt: { label: 'Date', type: 'instant' },
    direction: { label: 'Direction', format: (value) => (value === 'in' ? 'Received' : 'Sent') },
    status: { label: 'Status', format: (status) => STATUS_NAMES[status] },
    contactIds: { label: 'Contacts', entity: 'contacts' },
    organizationId: { label: 'Organization', entity: 'organizations' },
    saleId: { label: 'Sale', entity: 'sales' },
    documentId: { label: 'Scan', entity: 'documents' },
  },
};

const bouncesEntity = {
  name: 'bounces',
  noun: 'bounced address',
  icon: 'email-alert-outline',
  getTitle: (bounce) => bounce.email,
  fields: { isAnswered: { label: 'Answered' } },
};

const outgoingMailsEntity = {
  name: 'outgoing-mails',
  noun: 'unsent e-mail',
  icon: 'email-alert-outline',
  getTitle: getSubject,
  fields: {},
};

const signaturesEntity = {
  name: 'mail-signatures',
  noun: 'signature',
  icon: 'signature-freehand',
  editorRoute: 'MailSignature',
  getTitle: () => 'E-mail signature',
  fields: { body: { label: 'Signature', format: convertHtmlToText } },
};

export const mailEntities = [
  signaturesEntity,
  bouncesEntity,
  outgoingMailsEntity,
  correspondenceEntity,
];
