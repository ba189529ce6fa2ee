/** The three main kinds of record, by their name in queries, imports and polymorphic links. */
export const RECORD_KINDS = {
  contact: {
    title: 'Contacts',
    label: 'Contact',
    noun: 'contact',
    entity: 'contacts',
    icon: 'account-outline',
    tone: 'primary',
    detailRoute: 'ContactDetail',
    editorRoute: 'ContactEditor',
    idField: 'contactId',
    avatarShape: 'circle',
    getName: (contact) => [contact.firstName, contact.lastName].filter(Boolean).join(' '),
  },
  org: {
    title: 'Organizations',
    label: 'Organization',
    noun: 'organization',
    entity: 'organizations',
    icon: 'domain',
    tone: 'info',
    detailRoute: 'OrganizationDetail',
    editorRoute: 'OrganizationEditor',
    idField: 'organizationId',
    avatarShape: 'square',
    getName: (organization) => organization.name,
  },
  sale: {
    title: 'Sales',
    label: 'Sale',
    noun: 'sale',
    entity: 'sales',
    icon: 'chart-timeline-variant',
    tone: 'success',
    detailRoute: 'SaleDetail',
    getName: (sale) => sale.title,
  },
};

/** Contacts and organizations, by entity name. */
export const RELATION_KINDS = { contacts: RECORD_KINDS.contact, organizations: RECORD_KINDS.org };

export const RECORD_KIND_OPTIONS = Object.entries(RECORD_KINDS).map(([value, { title }]) => ({
  value,
  label: title,
}));

/** Returns the key in RECORD_KINDS of a synced entity, such as "org" for "organizations". */
export function getRecordKind(entityName) {
  return Object.keys(RECORD_KINDS).find((kind) => RECORD_KINDS[kind].entity === entityName);
}
