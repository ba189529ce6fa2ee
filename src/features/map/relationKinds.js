import { getContactName } from '../../components';

export const RELATION_KINDS = {
  contacts: {
    noun: 'contact',
    detailRoute: 'ContactDetail',
    editorRoute: 'ContactEditor',
    linkField: 'contactId',
    getName: getContactName,
  },
  organizations: {
    noun: 'organization',
    detailRoute: 'OrganizationDetail',
    editorRoute: 'OrganizationEditor',
    linkField: 'organizationId',
    getName: (organization) => organization.name,
  },
};

export const EMPTY_FILTER = { entity: null, labelIds: [], ownerId: null };

export function hasPosition(record) {
  return typeof record.lat === 'number';
}
