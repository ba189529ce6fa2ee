import { getContactName } from '../../components';

/** What differs between the two kinds of record that have profiles and feeds, by entity name. */
export const RELATION_KINDS = {
  contacts: {
    noun: 'contact',
    idField: 'contactId',
    detailRoute: 'ContactDetail',
    avatarShape: 'circle',
    getName: getContactName,
  },
  organizations: {
    noun: 'organization',
    idField: 'organizationId',
    detailRoute: 'OrganizationDetail',
    avatarShape: 'square',
    getName: (organization) => organization.name,
  },
};

/** Returns `{entity, record}` for the props of a contact's or an organization's extension. */
export function getRelation({ contact, organization }) {
  return contact
    ? { entity: 'contacts', record: contact }
    : { entity: 'organizations', record: organization };
}
