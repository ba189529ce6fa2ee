import { isEmptyValue } from '../../components';

const VERBS = { create: 'Added', update: 'Changed', delete: 'Deleted', restore: 'Restored' };
const NEW_EMPLOYMENT_FIELDS = ['startDate', 'endDate'];

/** Returns what a HistoryEntry did, such as "Changed this contact" or "Ended an employment". */
export function describeAction({ entity, action, fields }, definition) {
  if (action === 'merge') {
    return `Merged “${fields.mergedRecord.old}” into this ${definition.noun}`;
  }
  if (entity !== 'employments') {
    return `${VERBS[action]} this ${definition.noun}`;
  }
  const isEnding = fields.endDate?.old === null;
  return `${isEnding ? 'Ended' : VERBS[action]} an employment`;
}

/** Returns the fields to show for a HistoryEntry. Those without a label are the server's own. */
export function listShownFields({ entity, action, fields, record }, definition) {
  if (entity === 'employments' && action === 'create') {
    return NEW_EMPLOYMENT_FIELDS.filter((name) => !isEmptyValue(record[name]));
  }
  return Object.keys(definition.fields).filter((name) => name in fields);
}

export function isEntryShown(entry, definition) {
  return entry.action !== 'update' || listShownFields(entry, definition).length > 0;
}

/** Returns the record of a HistoryEntry as it was before the change. */
export function getPreviousRecord({ action, fields, record }) {
  const oldValues = Object.entries(fields).map(([name, change]) => [name, change.old]);
  return action === 'create' ? {} : { ...record, ...Object.fromEntries(oldValues) };
}
