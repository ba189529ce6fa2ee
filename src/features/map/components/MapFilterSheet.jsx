import { StyleSheet } from 'react-native';

import { ChipsField, OptionField, useLabelOptions, useUserOptions } from '../../../components';
import { Button, Inline, Sheet } from '../../../design-system';

/** Changes apply at once, behind the sheet. */
export function MapFilterSheet({ visible, filter, onChange, onClose }) {
  const labelOptions = useLabelOptions();
  const userOptions = useUserOptions(filter.ownerId);

  return (
    <Sheet
      visible={visible}
      title="Filter"
      onClose={onClose}
      footer={
        <Inline>
          <Button
            title="Reset"
            variant="secondary"
            onPress={() => onChange({ labelIds: [], ownerId: null })}
            style={styles.button}
          />
          <Button title="Done" onPress={onClose} style={styles.button} />
        </Inline>
      }
    >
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
    </Sheet>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
