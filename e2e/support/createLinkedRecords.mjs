import { getDate, getInstant } from '../../dev/seed/dates.mjs';

/**
 * Creates a contact at an organization, and around them one record of each other kind, all named
 * `title`. `api` must be an admin's client.
 */
export async function createLinkedRecords(api, { firstName, lastName, organizationName, title }) {
  const [label] = await api.listRecords('labels');
  const parent = await api.createRecord('organizations', { name: `${organizationName} Group` });
  const organization = await api.createRecord('organizations', {
    name: organizationName,
    parentId: parent.id,
    city: 'Den Haag',
  });
  const contact = await api.createRecord('contacts', {
    firstName,
    lastName,
    email: `${firstName}.${lastName}@kade.example`.toLowerCase().replace(/[^a-z.@]/g, ''),
    phone: '+31 70 555 0142',
    labels: [label.id],
  });
  const relationIds = { contactId: contact.id, organizationId: organization.id };
  await api.createRecord('employments', {
    ...relationIds,
    roleTitle: title,
    startDate: getDate(-400),
    isPrimary: true,
  });
  await api.createRecord('favours', {
    contactId: contact.id,
    direction: 'given',
    description: title,
    date: getDate(0),
    value: '35',
  });
  const activity = await api.createRecord('activities', {
    ...relationIds,
    type: 'meeting',
    subject: title,
    startAt: getInstant(0, '10:00'),
    durationMin: 60,
  });
  const sale = await api.createRecord('sales', {
    ...relationIds,
    title,
    stage: 'proposal',
    amount: '1248000',
    expectedClose: getDate(0),
    followUpDate: getDate(-3),
  });
  const document = await api.uploadFile(
    '/documents',
    { title, linkedType: 'org', linkedId: organization.id },
    new File(['Three years'], 'terms.txt'),
  );
  const query = await api.createRecord('queries', { name: title, entity: 'contact', shared: true });
  const template = await api.createRecord('templates', {
    name: title,
    subject: title,
    body: '<p>Dear {{firstName}},</p>',
  });
  const campaign = await api.createRecord('campaigns', {
    name: title,
    startDate: getDate(0),
    queryId: query.id,
    templateId: template.id,
  });
  return { organization, contact, activity, sale, document, query, campaign };
}
