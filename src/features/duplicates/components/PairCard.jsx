import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { canDeleteRecord, showErrorToast } from '../../../components';
import {
  Badge,
  Button,
  createThemedStyles,
  Inline,
  RowGroup,
  showToast,
} from '../../../design-system';
import { useCurrentUser, useIsReadOnly, useRecordWriter } from '../../../sync';
import { getRecordKind } from '../../../utils/recordKinds';
import { describeMatchKinds } from '../matches';
import { RelationRow } from './RelationRow';

const joinLines = (...values) => values.filter(Boolean).join('\n');

/** Returns the values that show the match, or else those that tell the two apart, one a line. */
function describeDetails(entity, record, kinds) {
  if (kinds.includes('phone')) {
    return joinLines(record.mobilePhone, record.phone);
  }
  if (entity === 'organizations') {
    return joinLines(record.website.replace(/^https?:\/\/(www\.)?|\/$/g, ''), record.regNo);
  }
  // Without a position, the row already shows the main address.
  return joinLines(record.position && record.email, ...record.otherEmails);
}

export function PairCard({ entity, pair }) {
  const styles = useStyles();
  const isReadOnly = useIsReadOnly();
  const { first, second, kinds } = pair;

  return (
    <RowGroup>
      <Inline wrap gap="xs" style={styles.reasons}>
        {describeMatchKinds(kinds).map((reason) => (
          <Badge key={reason} label={reason} tone="warning" />
        ))}
      </Inline>
      <View>
        <RelationRow
          entity={entity}
          record={first}
          detail={describeDetails(entity, first, kinds)}
        />
        <RelationRow
          entity={entity}
          record={second}
          detail={describeDetails(entity, second, kinds)}
        />
      </View>
      {isReadOnly ? null : <PairActions entity={entity} first={first} second={second} />}
    </RowGroup>
  );
}

function PairActions({ entity, first, second }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const writer = useRecordWriter();

  function openMerge() {
    const mustKeepSecond = !canDeleteRecord(user, second) && canDeleteRecord(user, first);
    const [kept, merged] = mustKeepSecond ? [second, first] : [first, second];
    navigation.push('Merge', { entity, keptId: kept.id, mergedId: merged.id });
  }

  async function markDistinct() {
    const fields = { recordType: getRecordKind(entity), firstId: first.id, secondId: second.id };
    const distinctPair = await writer.createRecord('distinct-pairs', fields);
    showToast({
      message: 'Marked as not a duplicate',
      onUndo: () => writer.deleteRecord('distinct-pairs', distinctPair).catch(showErrorToast),
    });
  }

  return (
    <Inline style={styles.actions}>
      <Button
        variant="neutral"
        size="small"
        title="Not a duplicate"
        style={styles.button}
        onPress={() => markDistinct().catch(showErrorToast)}
      />
      <Button
        variant="secondary"
        size="small"
        icon="call-merge"
        title="Compare"
        style={styles.button}
        onPress={openMerge}
      />
    </Inline>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  reasons: { paddingHorizontal: spacing.md, paddingVertical: 10 },
  actions: { padding: spacing.sm },
  button: { flex: 1 },
}));
