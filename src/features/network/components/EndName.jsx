import { useRecord } from '../../../sync';
import { getExtensionNode } from '../nodeTypes';

/** Names the end with the id `value`. A pending edit holds its type only when that changed too. */
export function EndName({ value }) {
  const { data: contact } = useRecord('contacts', value);
  const { data: organization } = useRecord('organizations', value);

  return contact || organization
    ? getExtensionNode({ contact, organization }).name
    : 'A deleted relation';
}
