import { useNavigation } from '@react-navigation/native';

import { ContactRow, OrganizationRow, useContactsWithPositions } from '../../../components';
import { RowGroup, Section } from '../../../design-system';

export function ContactResults({ results }) {
  const navigation = useNavigation();
  const contacts = useContactsWithPositions(results.contacts).currentData ?? results.contacts;

  return contacts.length > 0 ? (
    <Section title="Contacts">
      <RowGroup>
        {contacts.map((contact) => (
          <ContactRow
            key={contact.id}
            contact={contact}
            onPress={() => navigation.push('ContactDetail', { id: contact.id })}
          />
        ))}
      </RowGroup>
    </Section>
  ) : null;
}

export function OrganizationResults({ results }) {
  const navigation = useNavigation();

  return results.organizations.length > 0 ? (
    <Section title="Organizations">
      <RowGroup>
        {results.organizations.map((organization) => (
          <OrganizationRow
            key={organization.id}
            organization={organization}
            onPress={() => navigation.push('OrganizationDetail', { id: organization.id })}
          />
        ))}
      </RowGroup>
    </Section>
  ) : null;
}
