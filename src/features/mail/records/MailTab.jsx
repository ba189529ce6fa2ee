import { useNavigation } from '@react-navigation/native';

import { DetailList } from '../../../components';
import { Button, Card, EmptyState, SectionHeader, useDisclosure } from '../../../design-system';
import { AddMailSheet } from '../list/AddMailSheet';
import { ThreadRow } from '../list/ThreadRow';
import { useThreads } from '../queries';

function MailTab({ links, emptyMessage, footer }) {
  const query = useThreads(links);
  const addSheet = useDisclosure();

  return (
    <>
      <DetailList
        query={query}
        entity="correspondence"
        header={
          query.items.length > 0 ? (
            <SectionHeader
              title="Mail and letters"
              actionLabel="Add"
              actionAccessibilityLabel="Add mail"
              onAction={addSheet.open}
            />
          ) : null
        }
        footer={footer}
        renderRow={(item) => <ThreadRow item={item} />}
        emptyState={
          <Card>
            <EmptyState
              compact
              icon="email-multiple-outline"
              title="No mail yet"
              message={emptyMessage}
              actionLabel="Add mail"
              actionIcon="plus"
              onAction={addSheet.open}
            />
          </Card>
        }
      />
      <AddMailSheet visible={addSheet.isOpen} links={links} onClose={addSheet.close} />
    </>
  );
}

export function ContactMailTab({ contact }) {
  const navigation = useNavigation();

  return (
    <MailTab
      links={{ contactId: contact.id }}
      emptyMessage="E-mail and letters with this contact appear here, for the whole team."
      footer={
        <Button
          title="Show mailings"
          variant="text"
          onPress={() => navigation.navigate('ContactMailings', { contactId: contact.id })}
        />
      }
    />
  );
}

export function OrganizationMailTab({ organization }) {
  return (
    <MailTab
      links={{ organizationId: organization.id }}
      emptyMessage="Mail with people appears here for the time that they work at this organization."
    />
  );
}

export function SaleMailTab({ sale }) {
  return (
    <MailTab
      links={{ saleId: sale.id }}
      emptyMessage="Mail that you write from this sale appears here, with the replies to it."
    />
  );
}
