import { View } from 'react-native';

import { RecordTitle, useAuthorName } from '../../../components';
import { Avatar, createThemedStyles, IconTile, Inline, Stack, Text } from '../../../design-system';
import { useAccount } from '../../../sync';
import { formatTime } from '../../../utils/format';
import { describeAction, getPreviousRecord, listShownFields } from '../describeEntry';
import { FieldChange } from './FieldChange';

/** One HistoryEntry in the history of a record of `subjectEntity`. */
export function HistoryRow({ entry, subjectEntity }) {
  const styles = useStyles();
  const definition = useAccount().entities.get(entry.entity);
  const authorName = useAuthorName(entry.changedBy);
  const fieldNames = listShownFields(entry, definition);
  const previousRecord = getPreviousRecord(entry);

  return (
    <View style={styles.row}>
      {entry.changedBy ? (
        <Avatar id={entry.changedBy} name={authorName} />
      ) : (
        <IconTile icon="cog-outline" tone="neutral" />
      )}
      <View style={styles.content}>
        <Inline>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.content}>
            {authorName}
          </Text>
          <Text variant="caption" color="textTertiary">
            {formatTime(entry.changedAt)}
          </Text>
        </Inline>
        <Text variant="caption" color="textSecondary">
          {describeAction(entry, definition)}
        </Text>
        {entry.entity === 'employments' ? (
          <EmploymentName employment={entry.record} subjectEntity={subjectEntity} />
        ) : null}
        {fieldNames.length > 0 ? (
          <Stack gap="sm" style={styles.fields}>
            {fieldNames.map((name) => (
              <FieldChange
                key={`${entry.id}:${name}`}
                definition={definition}
                name={name}
                previousRecord={previousRecord}
                record={entry.record}
              />
            ))}
          </Stack>
        ) : null}
      </View>
    </View>
  );
}

/** Names the end of an employment that is not the record whose history is open. */
function EmploymentName({ employment, subjectEntity }) {
  return (
    <Text variant="captionStrong">
      {subjectEntity === 'contacts' ? (
        <RecordTitle entity="organizations" id={employment.organizationId} />
      ) : (
        <RecordTitle entity="contacts" id={employment.contactId} />
      )}
      {employment.roleTitle ? ` · ${employment.roleTitle}` : null}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  content: { flex: 1 },
  fields: {
    marginTop: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
}));
