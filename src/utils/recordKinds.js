/** The records that can be queried, imported and exported, by their name in those API calls. */
export const RECORD_KINDS = {
  contact: {
    title: 'Contacts',
    noun: 'contact',
    entity: 'contacts',
    icon: 'account-outline',
    tone: 'primary',
    detailRoute: 'ContactDetail',
  },
  org: {
    title: 'Organizations',
    noun: 'organization',
    entity: 'organizations',
    icon: 'domain',
    tone: 'info',
    detailRoute: 'OrganizationDetail',
  },
  sale: {
    title: 'Sales',
    noun: 'sale',
    entity: 'sales',
    icon: 'chart-timeline-variant',
    tone: 'success',
    detailRoute: 'SaleDetail',
  },
};

export const RECORD_KIND_OPTIONS = Object.entries(RECORD_KINDS).map(([value, { title }]) => ({
  value,
  label: title,
}));

/** Returns the key in RECORD_KINDS of a synced entity, such as "org" for "organizations". */
export function getRecordKind(entityName) {
  return Object.keys(RECORD_KINDS).find((kind) => RECORD_KINDS[kind].entity === entityName);
}
