import { StyleSheet } from 'react-native';

import { ChipsField, OptionField, useLabelOptions, useUserOptions } from '../../../components';
import { Button, Inline, Sheet } from '../../../design-system';
import { Extensions } from '../../../extensions';
import { RELATION_LISTS } from '../listOptions';
import { useConcernOptions } from '../queries';

/** Changes apply at once, behind the sheet. A search is always by name, and is not exported. */
export function FilterSheet({ visible, onReset, onClose, ...props }) {
  return (
    <Sheet
      visible={visible}
      tall
      title="Filter and sort"
      onClose={onClose}
      footer={
        <Inline>
          <Button title="Reset" variant="secondary" onPress={onReset} style={styles.button} />
          <Button title="Done" onPress={onClose} style={styles.button} />
        </Inline>
      }
    >
      <FilterFields {...props} />
      {props.isSearching ? null : (
        <Extensions
          name="relationListActions"
          entity={props.entity}
          filter={props.view.filter}
          onClose={onClose}
        />
      )}
    </Sheet>
  );
}

function FilterFields({ entity, view, isSearching, onChange }) {
  const { filter, sort } = view;
  const labelOptions = useLabelOptions();
  const userOptions = useUserOptions(filter.ownerId);
  const { data: concernOptions = [] } = useConcernOptions();
  const changeFilter = (criteria) => onChange({ sort, filter: { ...filter, ...criteria } });

  return (
    <>
      {isSearching ? null : (
        <ChipsField
          label="Sort by"
          options={RELATION_LISTS[entity].sortOptions}
          value={sort}
          onChange={(nextSort) => onChange({ filter, sort: nextSort })}
        />
      )}
      {labelOptions.length > 0 ? (
        <ChipsField
          label="Any of these labels"
          multiple
          options={labelOptions}
          value={filter.labelIds}
          onChange={(labelIds) => changeFilter({ labelIds })}
        />
      ) : null}
      <OptionField
        label="Owner"
        icon="account-outline"
        placeholder="Anyone"
        clearable
        options={userOptions}
        value={filter.ownerId}
        onChange={(ownerId) => changeFilter({ ownerId })}
      />
      <OptionField
        label="Concern"
        icon="file-tree-outline"
        placeholder="Any"
        emptyMessage="No organization has companies under it yet."
        clearable
        options={concernOptions}
        value={filter.concernId}
        onChange={(concernId) => changeFilter({ concernId })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
