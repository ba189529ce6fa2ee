const VERBS = { create: 'New', update: 'Edited', delete: 'Deleted', restore: 'Restored' };

/** Returns what a mutation does, such as "Edited contact". An action's title already says so. */
export function describeMutationType(mutation, definition) {
  return mutation.type === 'action' ? '' : `${VERBS[mutation.type]} ${definition.noun}`;
}

/** Returns the server's reason for a rejection, with what it said about single fields. */
export function describeRejection({ message, fieldErrors }) {
  return [...new Set([message, ...Object.values(fieldErrors)])].join(' ');
}

/** Returns the `{name, params}` of the screen that corrects a rejected mutation, or null. */
export function getEditorRoute(mutation, definition) {
  if (mutation.editor) {
    const { name, params } = mutation.editor;
    return { name, params: { ...params, replacesKey: mutation.key } };
  }
  return mutation.fields && definition.editorRoute
    ? { name: definition.editorRoute, params: { id: mutation.recordId } }
    : null;
}

/**
 * Returns the `{entity, id}` of the record whose deletion may have caused a rejection, or null: the
 * edited record itself, or the one that a refused field refers to.
 */
export function findMissingRecord({ type, entity, recordId, fields, error }, definition) {
  if (type === 'update' && error.code === 'not_found') {
    return { entity, id: recordId };
  }
  const name = Object.keys(error.fieldErrors).find(
    (candidate) => definition.fields[candidate]?.entity && typeof fields?.[candidate] === 'string',
  );
  return name ? { entity: definition.fields[name].entity, id: fields[name] } : null;
}
