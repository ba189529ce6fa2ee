import { OfflineBanner, PagedList, UnsyncedMarker } from '../../../components';
import {
  EmptyState,
  FloatingButton,
  Header,
  ListRow,
  Screen,
  Stack,
  Text,
} from '../../../design-system';
import { useActivityTypes } from '../queries';

export function ActivityTypesScreen({ navigation }) {
  const query = useActivityTypes();
  const hasTypes = query.data?.length > 0;
  const openEditor = (id) => navigation.navigate('ActivityTypeEditor', { id });

  return (
    <Screen>
      <Header title="Activity types" />
      <Stack inset>
        <OfflineBanner />
      </Stack>
      <PagedList
        query={query}
        entity="activity-types"
        hasFloatingButton
        header={
          hasTypes ? (
            <Text variant="caption" color="textSecondary">
              Everyone can choose these, besides call, meeting, task, e-mail, message and letter.
            </Text>
          ) : null
        }
        renderRow={(type) => (
          <ListRow
            icon={type.icon}
            tone="primary"
            title={type.name}
            trailing={<UnsyncedMarker id={type.id} />}
            showChevron
            onPress={() => openEditor(type.id)}
          />
        )}
        emptyState={
          <EmptyState
            icon="shape-outline"
            title="No types of your own yet"
            message="Call, meeting, task, e-mail, message and letter are built in. Add what else your team does, such as a demo."
            actionLabel="Add type"
            actionIcon="plus"
            onAction={() => openEditor()}
          />
        }
      />
      {hasTypes ? (
        <FloatingButton icon="plus" label="Add type" onPress={() => openEditor()} />
      ) : null}
    </Screen>
  );
}
