import { getContactName } from '../../components';

/** @typedef {{id: string, type: 'contact' | 'org', name: string}} NetworkNode */

export const NODE_TYPES = {
  contact: { entity: 'contacts', noun: 'contact', route: 'ContactDetail', shape: 'circle' },
  org: {
    entity: 'organizations',
    noun: 'organization',
    route: 'OrganizationDetail',
    shape: 'square',
  },
};

/** @returns {NetworkNode} */
export function createNode(type, record) {
  return { id: record.id, type, name: type === 'org' ? record.name : getContactName(record) };
}

/** Returns the node of an extension's props, which hold `contact` or `organization`. */
export function getExtensionNode({ contact, organization }) {
  return contact ? createNode('contact', contact) : createNode('org', organization);
}
