import { RecordTitle } from '../../../components';
import { LINKED_TYPES } from '../linkedTypes';

/** The value of a document's `linkedId`. An edit that keeps the kind of record has no `linkedType`. */
export function LinkedName({ value, record }) {
  if (record.linkedType === 'correspondence') {
    return 'Mail';
  }
  const type = LINKED_TYPES[record.linkedType];
  return type ? <RecordTitle entity={type.entity} id={value} /> : 'Another record';
}
