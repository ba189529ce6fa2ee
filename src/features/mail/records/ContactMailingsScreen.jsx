import { getContactName, PagedList } from '../../../components';
import { EmptyState, Header, Screen } from '../../../design-system';
import { useRecord } from '../../../sync';
import { ThreadRow } from '../list/ThreadRow';
import { useItemsWithNames, useMailSearch } from '../queries';

/** Lists the bulk mail of the route parameter `contactId`, which only the server has. */
export function ContactMailingsScreen({ navigation, route }) {
  const { contactId } = route.params;
  const contact = useRecord('contacts', contactId).data;
  const query = useMailSearch({ bulkContactId: contactId });
  const items = useItemsWithNames(query.items);

  return (
    <Screen>
      <Header title="Mailings" subtitle={contact ? getContactName(contact) : undefined} />
      <PagedList
        query={query}
        items={items}
        renderRow={(item) => (
          <ThreadRow
            item={item}
            onPress={() => navigation.navigate('MailMessage', { id: item.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon="bullhorn-outline"
            title="No mailings"
            message="Campaign e-mails and letters that went to a whole list appear here."
          />
        }
      />
    </Screen>
  );
}
