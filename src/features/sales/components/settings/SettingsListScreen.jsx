import { OfflineBanner, PagedList } from '../../../../components';
import {
  EmptyState,
  FloatingButton,
  Header,
  Screen,
  Stack,
  Text,
  useTheme,
} from '../../../../design-system';
import { useStoredRecords } from '../../queries/settings';

/** The screen of a short list. `onAdd` is left out for a user who may only read it. */
export function SettingsListScreen({
  entity,
  title,
  description,
  emptyState,
  addLabel,
  onAdd,
  renderRow,
  children,
}) {
  const { spacing } = useTheme();
  const query = useStoredRecords(entity);
  const hasRecords = query.data?.length > 0;

  return (
    <Screen>
      <Header title={title} />
      <PagedList
        query={query}
        entity={entity}
        hasFloatingButton={Boolean(onAdd)}
        header={
          <Stack>
            <OfflineBanner />
            {hasRecords ? (
              <Text variant="caption" color="textSecondary" style={{ marginBottom: spacing.xs }}>
                {description}
              </Text>
            ) : null}
          </Stack>
        }
        renderRow={renderRow}
        emptyState={
          <EmptyState
            {...emptyState}
            message={description}
            actionLabel={addLabel}
            actionIcon="plus"
            onAction={onAdd}
          />
        }
      />
      {onAdd && hasRecords ? <FloatingButton label={addLabel} onPress={onAdd} /> : null}
      {children}
    </Screen>
  );
}
