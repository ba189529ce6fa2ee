import { useNavigation } from '@react-navigation/native';

import { ContactRow, OrganizationRow, useContactsWithPositions } from '../../../components';
import { ListRow, RowGroup, Section } from '../../../design-system';
import { useRecord } from '../../../sync';

/** The records that an activity is about. */
export function ActivityLinks({ activity, contacts }) {
  const navigation = useNavigation();
  const { data: positionedContacts = contacts } = useContactsWithPositions(contacts);
  const { data: organization } = useRecord('organizations', activity.organizationId);
  const { data: sale } = useRecord('sales', activity.saleId);

  if (contacts.length === 0 && !organization && !sale) {
    return null;
  }
  return (
    <Section title="Linked to">
      <RowGroup>
        {positionedContacts.map((contact) => (
          <ContactRow
            key={contact.id}
            contact={contact}
            showChevron
            onPress={() => navigation.push('ContactDetail', { id: contact.id })}
          />
        ))}
        {organization ? (
          <OrganizationRow
            organization={organization}
            showChevron
            onPress={() => navigation.push('OrganizationDetail', { id: organization.id })}
          />
        ) : null}
        {sale ? (
          <ListRow
            title={sale.title}
            subtitle="Sale"
            icon="chart-line-variant"
            tone="primary"
            showChevron
            onPress={() => navigation.push('SaleDetail', { id: sale.id })}
          />
        ) : null}
      </RowGroup>
    </Section>
  );
}
