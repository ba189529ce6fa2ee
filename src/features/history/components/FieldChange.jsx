import { View } from 'react-native';

import { FieldValue, isEmptyValue } from '../../../components';
import { Button, createThemedStyles, Text, useDisclosure } from '../../../design-system';

const MAX_UNCOLLAPSED_LENGTH = 120;
const COLLAPSED_LINE_COUNT = 3;

const isLongText = (value) => typeof value === 'string' && value.length > MAX_UNCOLLAPSED_LENGTH;

/** Shows the old and the new value of the field `name`; only the new one if it was empty. */
export function FieldChange({ definition, name, previousRecord, record }) {
  const styles = useStyles();
  const expansion = useDisclosure();
  const isLong = isLongText(previousRecord[name]) || isLongText(record[name]);
  const numberOfLines = isLong && !expansion.isOpen ? COLLAPSED_LINE_COUNT : undefined;
  const hasOldValue = !isEmptyValue(previousRecord[name]);

  return (
    <View>
      <Text variant="micro" color="textSecondary">
        {definition.fields[name].label}
      </Text>
      <View style={styles.values}>
        {hasOldValue ? (
          <Text
            selectable
            variant="caption"
            color="textTertiary"
            numberOfLines={numberOfLines}
            style={[styles.value, styles.oldValue]}
          >
            <FieldValue definition={definition} record={previousRecord} name={name} />
          </Text>
        ) : null}
        <Text selectable variant="captionStrong" numberOfLines={numberOfLines} style={styles.value}>
          {hasOldValue ? '→\u00a0' : null}
          <FieldValue definition={definition} record={record} name={name} />
        </Text>
      </View>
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

const useStyles = createThemedStyles(({ spacing }) => ({
  values: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  value: { maxWidth: '100%' },
  oldValue: { textDecorationLine: 'line-through' },
  button: { alignSelf: 'flex-start', paddingHorizontal: 0 },
}));
