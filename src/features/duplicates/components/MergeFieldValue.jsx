import { FieldValue, formatAddress } from '../../../components';
import { NETWORKS } from '../../social';

const PROFILE_PREFIX = 'socialUrls.';

function getNetwork(fieldName) {
  return fieldName.startsWith(PROFILE_PREFIX) ? fieldName.slice(PROFILE_PREFIX.length) : null;
}

/** `fieldName` is one of a preview's choices or additions. */
export function getMergeFieldLabel(definition, fieldName) {
  const network = getNetwork(fieldName);
  if (network) {
    return NETWORKS[network]?.label ?? 'Profile';
  }
  return fieldName === 'address' ? 'Address' : definition.fields[fieldName].label;
}

/** Like FieldValue, for the fields that a merge groups or splits: the address and the profiles. */
export function MergeFieldValue({ definition, record, fieldName }) {
  const network = getNetwork(fieldName);
  if (network) {
    return record.socialUrls[network].replace(/^https:\/\/(www\.)?/, '');
  }
  return fieldName === 'address' ? (
    formatAddress(record).replaceAll('\n', ', ')
  ) : (
    <FieldValue definition={definition} record={record} name={fieldName} />
  );
}
