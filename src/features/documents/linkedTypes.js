import { useRecord } from '../../sync';
import { RECORD_KINDS } from '../../utils/recordKinds';

/** Returns the name of the record that a document belongs to, or null when it is not on the phone. */
export function useLinkedName({ linkedType, linkedId }) {
  const type = RECORD_KINDS[linkedType];
  const { data: record } = useRecord(type?.entity, type ? linkedId : null);
  return record ? type.getName(record) : null;
}
