import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ChipRow } from '../../../design-system';
import { formatCount, joinParts } from '../../../utils/format';
import { RECORD_KINDS } from '../../../utils/recordKinds';
import { FIELDS_BY_ENTITY, useSelectionOptions } from '../../queries';
import { OptionChip } from '../../sales';
import { RankingCard } from '../components/RankingCard';
import { ReportBody } from '../components/ReportBody';
import { useQuerySummary } from '../queries';
import { useGroupLabel } from '../useGroupLabel';

// The first two are ways to narrow a query and have no value to count; notes are free text.
const UNGROUPABLE_FIELD_NAMES = ['employedOn', 'concernId', 'notes'];

function listFieldOptions(entity) {
  return Object.entries(FIELDS_BY_ENTITY[entity])
    .filter(([name]) => !UNGROUPABLE_FIELD_NAMES.includes(name))
    .map(([name, field]) => ({ value: name, label: field.label, icon: field.icon, field }));
}

/** Groups a saved query by a field. `given` is an optional `{name, selection}` to start with. */
export function QueryView({ given }) {
  const sourceOptions = useSelectionOptions(given);
  const [sourceKey, setSourceKey] = useState(null);
  const [fieldName, setFieldName] = useState(null);
  const source = sourceOptions.find(({ value }) => value === sourceKey) ?? sourceOptions[0];
  const fieldOptions = listFieldOptions(source.selection.entity);
  const grouping = fieldOptions.find(({ value }) => value === fieldName) ?? fieldOptions[0];
  const query = useQuerySummary({ selection: source.selection, field: grouping.value });

  return (
    <>
      <ChipRow>
        <OptionChip
          selected
          title="Query"
          options={sourceOptions}
          value={source.value}
          onChange={setSourceKey}
        />
        <OptionChip
          title="Group by"
          label={`By ${grouping.label.toLowerCase()}`}
          options={fieldOptions}
          value={grouping.value}
          onChange={setFieldName}
        />
      </ChipRow>
      <ReportBody query={query}>
        {(summary) => <GroupsCard summary={summary} source={source} grouping={grouping} />}
      </ReportBody>
    </>
  );
}

function GroupsCard({ summary: { cells, cellCount, totalCount }, source, grouping }) {
  const navigation = useNavigation();
  const { noun, title: pluralTitle } = RECORD_KINDS[source.selection.entity];
  const getLabel = useGroupLabel(
    grouping.field,
    cells.map(({ group }) => group),
  );
  const groups = cells.map(({ group, count }) => ({ key: group, label: getLabel(group), count }));
  if (grouping.field.type === 'date') {
    groups.sort((first, second) => second.key.localeCompare(first.key));
  }

  function openGroup({ key, label }) {
    navigation.push('ReportRecords', {
      title: label,
      subtitle: joinParts(source.label, grouping.label),
      source: { selection: source.selection, field: grouping.value, group: key },
    });
  }

  return (
    <RankingCard
      title={source.label}
      subtitle={`${formatCount(totalCount, noun)} by ${grouping.label.toLowerCase()}`}
      headers={[grouping.label, pluralTitle]}
      groups={groups}
      groupCount={cellCount}
      emptyMessage={totalCount === 0 ? 'Nothing matches this query.' : null}
      onPressGroup={openGroup}
    />
  );
}
