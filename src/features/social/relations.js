/** Returns `{entity, record}` for the props of a contact's or an organization's extension. */
export function getRelation({ contact, organization }) {
  return contact
    ? { entity: 'contacts', record: contact }
    : { entity: 'organizations', record: organization };
}
