import { StyleSheet, View } from 'react-native';

import { FieldValue, isEmptyValue } from '../../../components';
import { Button, Text, useDisclosure } from '../../../design-system';

const MAX_INLINE_LENGTH = 120;
const COLLAPSED_LINE_COUNT = 3;

const isLongText = (value) => typeof value === 'string' && value.length > MAX_INLINE_LENGTH;

/** Shows the old and the new value of the field `name`; only the new one if it was empty. */
export function FieldChange({ definition, name, previousRecord, record }) {
  const expansion = useDisclosure();
  const isLong = isLongText(previousRecord[name]) || isLongText(record[name]);
  const numberOfLines = isLong && !expansion.isOpen ? COLLAPSED_LINE_COUNT : undefined;

  const oldValue = isEmptyValue(previousRecord[name]) ? null : (
    <Text variant="caption" color="textTertiary" numberOfLines={numberOfLines} style={styles.old}>
      <FieldValue definition={definition} record={previousRecord} name={name} />
    </Text>
  );
  const newValue = (
    <>
      {oldValue ? '→\u00a0' : null}
      <FieldValue definition={definition} record={record} name={name} />
    </>
  );

  return (
    <View>
      <Text variant="micro" color="textSecondary">
        {definition.fields[name].label}
      </Text>
      {isLong ? oldValue : null}
      <Text selectable variant="captionStrong" numberOfLines={numberOfLines}>
        {oldValue && !isLong ? <>{oldValue} </> : null}
        {newValue}
      </Text>
      {numberOfLines ? (
        <Button
          title="Show all"
          variant="text"
          size="small"
          style={styles.button}
          onPress={expansion.open}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  old: { textDecorationLine: 'line-through' },
  button: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
