import { StyleSheet } from 'react-native';

import { Button, Inline, Sheet } from '../../design-system';
import { ChipsField, OptionField } from '../form/choiceFields';
import { useLabelOptions, useUserOptions } from '../form/workspaceFields';

/**
 * Filters relations by `filter.labelIds` and `filter.ownerId`. Changes apply at once, behind the
 * sheet. `header` comes before those two fields, and `children` after them.
 *
 * @param {(criteria: object) => void} props.onChange Gets only the criterion that changed.
 */
export function RelationFilterSheet({
  filter,
  header,
  onChange,
  onReset,
  children,
  ...sheetProps
}) {
  const labelOptions = useLabelOptions();
  const userOptions = useUserOptions(filter.ownerId);

  return (
    <Sheet
      footer={
        <Inline>
          <Button title="Reset" variant="secondary" onPress={onReset} style={styles.button} />
          <Button title="Done" onPress={sheetProps.onClose} style={styles.button} />
        </Inline>
      }
      {...sheetProps}
    >
      {header}
      {labelOptions.length > 0 ? (
        <ChipsField
          label="Any of these labels"
          multiple
          options={labelOptions}
          value={filter.labelIds}
          onChange={(labelIds) => onChange({ labelIds })}
        />
      ) : null}
      <OptionField
        label="Owner"
        icon="account-outline"
        placeholder="Anyone"
        clearable
        options={userOptions}
        value={filter.ownerId}
        onChange={(ownerId) => onChange({ ownerId })}
      />
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
