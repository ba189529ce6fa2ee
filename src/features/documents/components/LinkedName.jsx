import { RecordTitle } from '../../../components';
import { RECORD_KINDS } from '../../../utils/recordKinds';

/** The value of a document's `linkedId`. An edit that keeps the kind of record has no `linkedType`. */
export function LinkedName({ value, record }) {
  if (record.linkedType === 'correspondence') {
    return 'Mail';
  }
  const type = RECORD_KINDS[record.linkedType];
  return type ? <RecordTitle entity={type.entity} id={value} /> : 'Another record';
}
