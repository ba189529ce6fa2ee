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
import { joinParts } from '../../../utils/format';
import { getRecordKind } from '../../../utils/recordKinds';
import { describeMatchKinds } from '../matches';
import { RelationRow } from './RelationRow';

function describeDetails(record) {
  return record.website === undefined
    ? joinParts(record.position && record.email, record.mobilePhone || record.phone)
    : joinParts(record.website.replace(/^https?:\/\/(www\.)?|\/$/g, ''), record.regNo);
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
        <RelationRow entity={entity} record={first} detail={describeDetails(first)} />
        <RelationRow entity={entity} record={second} detail={describeDetails(second)} />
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
        icon="set-merge"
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
