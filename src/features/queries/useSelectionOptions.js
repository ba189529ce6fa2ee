import { useAllRecords } from '../../sync';
import { RECORD_KINDS } from '../../utils/recordKinds';

function buildOption(value, label, selection) {
  const { icon, tone } = RECORD_KINDS[selection.entity];
  return { value, label, icon, tone, selection };
}

/**
 * Returns options that each add a `selection`: the one passed in, all contacts, all organizations
 * and the saved queries.
 */
export function useSelectionOptions({ name, selection } = {}) {
  const savedQueries = useAllRecords('queries');

  return [
    ...(selection ? [buildOption('given', name, selection)] : []),
    buildOption('contacts', 'All contacts', { entity: 'contact' }),
    buildOption('organizations', 'All organizations', { entity: 'org' }),
    ...savedQueries.map((query) =>
      buildOption(query.id, query.name, { entity: query.entity, criteria: query.criteria }),
    ),
  ];
}
