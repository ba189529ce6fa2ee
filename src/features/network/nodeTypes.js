import { RECORD_KINDS } from '../../utils/recordKinds';

/** @typedef {{id: string, type: 'contact' | 'org', name: string}} NetworkNode */

/** @returns {NetworkNode} */
export function createNode(type, record) {
  return { id: record.id, type, name: RECORD_KINDS[type].getName(record) };
}

/** Returns the node of an extension's props, which hold `contact` or `organization`. */
export function getExtensionNode({ contact, organization }) {
  return contact ? createNode('contact', contact) : createNode('org', organization);
}
