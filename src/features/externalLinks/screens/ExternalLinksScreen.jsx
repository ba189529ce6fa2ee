import { OfflineBanner, PagedList, UnsyncedMarker } from '../../../components';
import { EmptyState, FloatingButton, Header, ListRow, Screen, Stack } from '../../../design-system';
import { RECORD_TYPES } from '../linkFields';
import { useExternalLinks } from '../queries';
import { getHost } from '../urlTemplate';

export function ExternalLinksScreen({ navigation }) {
  const query = useExternalLinks();
  const openEditor = (id) => navigation.navigate('ExternalLinkEditor', { id });

  return (
    <Screen>
      <Header title="Links to other systems" />
      <Stack inset>
        <OfflineBanner />
      </Stack>
      <PagedList
        query={query}
        entity="external-links"
        hasFloatingButton
        getSectionTitle={(link) => RECORD_TYPES[link.appliesTo].label}
        renderRow={(link) => (
          <ListRow
            icon={RECORD_TYPES[link.appliesTo].icon}
            tone="primary"
            title={link.name}
            subtitle={getHost(link.urlTemplate)}
            trailing={<UnsyncedMarker id={link.id} />}
            showChevron
            onPress={() => openEditor(link.id)}
          />
        )}
        emptyState={
          <EmptyState
            icon="open-in-new"
            title="No links yet"
            message="A link opens a customer in your back office or intranet, straight from their record."
            actionLabel="Add link"
            actionIcon="plus"
            onAction={() => openEditor()}
          />
        }
      />
      {query.data?.length > 0 ? (
        <FloatingButton label="Add link" onPress={() => openEditor()} />
      ) : null}
    </Screen>
  );
}
