import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { getContactName, OfflineBanner, RecordFallback } from '../../../components';
import {
  Button,
  Chip,
  ChipRow,
  Header,
  IconButton,
  Inline,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  Stack,
  Text,
} from '../../../design-system';
import { useCurrentUser, useRecordsByIds } from '../../../sync';
import { formatCount } from '../../../utils/format';
import { listResponseModes } from '../compose/responses';
import { getSubject } from '../formatMail';
import { useThread } from '../queries';
import { ReviewActions } from '../review/ReviewActions';
import { MessageCard } from './MessageCard';

const RECENT_MESSAGE_COUNT = 2;

/** Shows the thread of the item in the route parameter `id`, with that item unfolded. */
export function MailThreadScreen({ navigation, route }) {
  const { id } = route.params;
  const query = useThread(id);
  const [showsAll, setShowsAll] = useState(false);
  const items = query.data ?? [];

  if (items.length === 0) {
    return (
      <RecordFallback entity="correspondence" query={query} title="Conversation" noun="message" />
    );
  }
  const openedIndex = Math.max(
    items.findIndex((item) => item.id === id),
    0,
  );
  const hiddenCount = showsAll
    ? 0
    : Math.max(Math.min(items.length - RECENT_MESSAGE_COUNT, openedIndex), 0);
  const lastItem = items.findLast((item) => item.kind === 'personal') ?? items.at(-1);

  function leaveDeletedItem(deletedItem) {
    const otherItem = items.findLast((item) => item !== deletedItem);
    if (!otherItem) {
      navigation.goBack();
    } else if (deletedItem.id === id) {
      navigation.setParams({ id: otherItem.id });
    }
  }

  return (
    <Screen>
      <Header
        title={lastItem.channel === 'letter' ? 'Letter' : 'Conversation'}
        subtitle={items.length > 1 ? formatCount(items.length, 'message') : undefined}
        actions={
          <IconButton
            icon="link-variant"
            label="Change links"
            onPress={() => navigation.navigate('MailLinks', { id: lastItem.id })}
          />
        }
      />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <OfflineBanner />
        <Stack gap="xs">
          <Text role="heading" aria-level={2} variant="heading" selectable>
            {getSubject(items[0])}
          </Text>
          <LinkChips navigation={navigation} items={items} />
        </Stack>
        {hiddenCount > 0 ? (
          <Button
            title={`Show ${formatCount(hiddenCount, 'earlier message')}`}
            variant="text"
            onPress={() => setShowsAll(true)}
          />
        ) : null}
        {items.slice(hiddenCount).map((item) => (
          <MessageCard
            key={item.id}
            item={item}
            isInitiallyExpanded={item.id === id || item === lastItem}
            onDeleted={() => leaveDeletedItem(item)}
          />
        ))}
      </ScreenScrollView>
      {items[openedIndex].status === 'archived' ? (
        <ResponseBar navigation={navigation} item={lastItem} />
      ) : (
        <ScreenFooter>
          <Text variant="captionStrong" color="textSecondary">
            Not filed under a contact yet
          </Text>
          <ReviewActions item={items[openedIndex]} onDismissed={navigation.goBack} />
        </ScreenFooter>
      )}
    </Screen>
  );
}

function useLinkedRecords(entity, ids) {
  const distinctIds = [...new Set(ids.filter(Boolean))];
  return useRecordsByIds(entity, distinctIds).filter(({ id }) => distinctIds.includes(id));
}

function LinkChips({ navigation, items }) {
  const contacts = useLinkedRecords(
    'contacts',
    items.flatMap((item) => item.contactIds),
  );
  const organizations = useLinkedRecords(
    'organizations',
    items.map((item) => item.organizationId),
  );
  const sales = useLinkedRecords(
    'sales',
    items.map((item) => item.saleId),
  );
  const renderChip = (id, label, icon, routeName) => (
    <Chip key={id} label={label} icon={icon} onPress={() => navigation.push(routeName, { id })} />
  );

  return (
    <ChipRow bleed>
      {contacts.map((contact) =>
        renderChip(contact.id, getContactName(contact), 'account-outline', 'ContactDetail'),
      )}
      {organizations.map(({ id, name }) => renderChip(id, name, 'domain', 'OrganizationDetail'))}
      {sales.map(({ id, title }) => renderChip(id, title, 'handshake-outline', 'SaleDetail'))}
    </ChipRow>
  );
}

/** The first mode is a full button, and the others are icons, so that all fit at any text size. */
function ResponseBar({ navigation, item }) {
  const [mainMode, ...otherModes] = listResponseModes(item, useCurrentUser());
  const openComposer = (mode) => navigation.push('MailCompose', { parentId: item.id, mode });

  return mainMode ? (
    <ScreenFooter>
      <Inline gap="sm">
        <Button
          title={mainMode.label}
          icon={mainMode.icon}
          style={styles.mainButton}
          onPress={() => openComposer(mainMode.mode)}
        />
        {otherModes.map(({ mode, label, icon }) => (
          <IconButton key={mode} label={label} icon={icon} onPress={() => openComposer(mode)} />
        ))}
      </Inline>
    </ScreenFooter>
  ) : null;
}

const styles = StyleSheet.create({
  content: { gap: 8 },
  mainButton: { flex: 1 },
});
