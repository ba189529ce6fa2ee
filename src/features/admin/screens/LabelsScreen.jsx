import { OfflineBanner, PagedList, UnsyncedMarker } from '../../../components';
import { EmptyState, FloatingButton, Header, ListRow, Screen, Stack } from '../../../design-system';
import { formatCount, joinParts } from '../../../utils/format';
import { useLabelsWithCounts } from '../queries';

function describeUsage({ contactCount, organizationCount }) {
  const usage = joinParts(
    contactCount > 0 && formatCount(contactCount, 'contact'),
    organizationCount > 0 && formatCount(organizationCount, 'organization'),
  );
  return usage || 'Not used yet';
}

export function LabelsScreen({ navigation }) {
  const query = useLabelsWithCounts();
  const openEditor = (id) => navigation.navigate('LabelEditor', { id });

  return (
    <Screen>
      <Header title="Labels" />
      <Stack inset>
        <OfflineBanner />
      </Stack>
      <PagedList
        query={query}
        entity="labels"
        hasFloatingButton
        renderRow={(label) => (
          <ListRow
            icon="tag-outline"
            tone={label.color}
            title={label.name}
            subtitle={describeUsage(label)}
            subtitleLines={2}
            trailing={<UnsyncedMarker id={label.id} />}
            showChevron
            onPress={() => openEditor(label.id)}
          />
        )}
        emptyState={
          <EmptyState
            icon="tag-outline"
            title="No labels yet"
            message="Labels such as Customer or Partner let everyone filter relations and aim campaigns."
            actionLabel="Add label"
            actionIcon="plus"
            onAction={() => openEditor()}
          />
        }
      />
      {query.data?.length > 0 ? (
        <FloatingButton icon="plus" label="Add label" onPress={() => openEditor()} />
      ) : null}
    </Screen>
  );
}
