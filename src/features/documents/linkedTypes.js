import { getContactName } from '../../components';
import { useRecord } from '../../sync';

/** The kinds of record that a user can link a document to, by the API's `linkedType`. */
export const LINKED_TYPES = {
  org: {
    label: 'Organization',
    entity: 'organizations',
    route: 'OrganizationDetail',
    icon: 'domain',
    getName: (organization) => organization.name,
  },
  contact: {
    label: 'Contact',
    entity: 'contacts',
    route: 'ContactDetail',
    icon: 'account-outline',
    getName: getContactName,
  },
  sale: {
    label: 'Sale',
    entity: 'sales',
    route: 'SaleDetail',
    icon: 'handshake-outline',
    getName: (sale) => sale.title,
  },
};

/** Returns the name of the record that a document belongs to, or null when it is not on the phone. */
export function useLinkedName({ linkedType, linkedId }) {
  const type = LINKED_TYPES[linkedType];
  const { data: record } = useRecord(type?.entity, type ? linkedId : null);
  return record ? type.getName(record) : null;
}
