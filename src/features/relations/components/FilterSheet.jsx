import { ChipsField, OptionField, RelationFilterSheet } from '../../../components';
import { Extensions } from '../../../extensions';
import { RELATION_LISTS } from '../listOptions';
import { useConcernOptions } from '../queries';

/** A search is always by name, and is not exported. */
export function FilterSheet({ entity, view, isSearching, onChange, ...sheetProps }) {
  const { filter, sort } = view;
  const changeFilter = (criteria) => onChange({ sort, filter: { ...filter, ...criteria } });

  return (
    <RelationFilterSheet
      tall
      title="Filter and sort"
      filter={filter}
      onChange={changeFilter}
      header={
        isSearching ? null : (
          <ChipsField
            label="Sort by"
            options={RELATION_LISTS[entity].sortOptions}
            value={sort}
            onChange={(nextSort) => onChange({ filter, sort: nextSort })}
          />
        )
      }
      {...sheetProps}
    >
      <ConcernField
        value={filter.concernId}
        onChange={(concernId) => changeFilter({ concernId })}
      />
      {isSearching ? null : (
        <Extensions
          name="relationListActions"
          entity={entity}
          filter={filter}
          onClose={sheetProps.onClose}
        />
      )}
    </RelationFilterSheet>
  );
}

/** A component of its own, so that its query runs only while the sheet is open. */
function ConcernField(props) {
  const { data: options = [] } = useConcernOptions();

  return (
    <OptionField
      label="Concern"
      icon="file-tree-outline"
      placeholder="Any"
      emptyMessage="No organization has companies under it yet."
      clearable
      options={options}
      {...props}
    />
  );
}
