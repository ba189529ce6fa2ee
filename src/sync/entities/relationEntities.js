import { isFuture, parseISO } from 'date-fns';

import { foldText } from '../../utils/foldText';
import { RECORD_KINDS } from '../../utils/recordKinds';
import { ADDRESS_FIELDS, EMPTY_ADDRESS } from './addressFields';

const RELATION_DEFAULTS = {
  ...EMPTY_ADDRESS,
  email: '',
  phone: '',
  notes: '',
  labels: [],
  socialUrls: {},
  lat: null,
  lng: null,
  hasManualPin: false,
};

const RELATION_FIELDS = {
  email: { label: 'E-mail' },
  phone: { label: 'Phone' },
  ...ADDRESS_FIELDS,
  labels: { label: 'Labels', entity: 'labels' },
  ownerId: { label: 'Owner', entity: 'users' },
  socialUrls: { label: 'Profiles', format: (urls) => Object.values(urls).join('\n') },
  notes: { label: 'Notes' },
  lat: { label: 'Latitude' },
  lng: { label: 'Longitude' },
  hasManualPin: { label: 'Pin placed by hand' },
};

export const organizationsEntity = {
  name: 'organizations',
  noun: 'organization',
  icon: 'office-building-outline',
  editorRoute: 'OrganizationEditor',
  getTitle: RECORD_KINDS.org.getName,
  deriveFields: (organization) => ({ sortKey: foldText(organization.name) }),
  defaults: { ...RELATION_DEFAULTS, regNo: '', website: '', parentId: null },
  fields: {
    name: { label: 'Name' },
    regNo: { label: 'Registration' },
    website: { label: 'Website' },
    parentId: { label: 'Part of', entity: 'organizations' },
    ...RELATION_FIELDS,
  },
};

export const contactsEntity = {
  name: 'contacts',
  noun: 'contact',
  icon: 'account-outline',
  editorRoute: 'ContactEditor',
  getTitle: RECORD_KINDS.contact.getName,
  deriveFields: (contact) => ({ sortKey: foldText(`${contact.lastName} ${contact.firstName}`) }),
  defaults: {
    ...RELATION_DEFAULTS,
    salutation: '',
    firstName: '',
    mobilePhone: '',
    otherEmails: [],
    optOut: false,
    attentionThresholdDays: null,
    lastActivityAt: null,
  },
  fields: {
    salutation: { label: 'Salutation' },
    firstName: { label: 'First name' },
    lastName: { label: 'Last name' },
    mobilePhone: { label: 'Mobile' },
    otherEmails: { label: 'Other e-mails' },
    optOut: { label: 'No mailings' },
    attentionThresholdDays: { label: 'Out of touch after', format: (days) => `${days} days` },
    ...RELATION_FIELDS,
  },
};

export const employmentsEntity = {
  name: 'employments',
  noun: 'employment',
  icon: 'briefcase-outline',
  editorRoute: 'EmploymentEditor',
  getTitle: (employment) => employment.roleTitle || 'Employment',
  defaults: { roleTitle: '', startDate: null, endDate: null, isPrimary: false },
  fields: {
    contactId: { label: 'Contact', entity: 'contacts' },
    organizationId: { label: 'Organization', entity: 'organizations' },
    roleTitle: { label: 'Role' },
    startDate: { label: 'Start date', type: 'date' },
    endDate: { label: 'End date', type: 'date' },
    isPrimary: { label: 'Primary' },
  },
  listSideEffects: listDemotions,
};

/** A contact has one primary employment, so a new one demotes the others. */
async function listDemotions(employment, database) {
  if (!employment.isPrimary || !isEmploymentOpen(employment)) {
    return [];
  }
  const rows = await database.executeSql(
    'SELECT id FROM employments WHERE contact_id = ? AND id <> ?',
    [employment.contactId, employment.id],
  );
  const fields = { isPrimary: false };
  return rows.map(({ id }) => ({ entity: 'employments', id, type: 'update', fields }));
}

function isEmploymentOpen({ endDate }) {
  return !endDate || isFuture(parseISO(endDate));
}
