import { buildRecord } from './records';

export function buildPerson(firstName, lastName, fields) {
  return buildRecord('contacts', { firstName, lastName, ...fields });
}

export function buildJob(contact, organization, startDate = '2020-01-01', endDate = null) {
  const ids = { contactId: contact.id, organizationId: organization.id };
  return buildRecord('employments', { ...ids, startDate, endDate });
}

export function buildConnection(from, kind, to) {
  const getType = (record) => ('lastName' in record ? 'contact' : 'org');
  const ends = { fromType: getType(from), fromId: from.id, toType: getType(to), toId: to.id };
  return buildRecord('connections', { ...ends, kind, note: '' });
}
