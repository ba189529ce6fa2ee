/**
 * Returns the record that the user sees: the server's version with pending `effects` applied, or
 * null when there is none to show.
 *
 * @param {?object} serverCopy
 * @param {import('./mutations').Effect[]} effects In outbox order.
 * @param {import('../entities').EntityDefinition} definition
 */
export function applyEffects(serverCopy, effects, definition) {
  const hasEdit = effects.some((effect) => !effect.isSideEffect);
  // A record that a colleague deleted stays visible while it has an edit for the user to resolve.
  const isVisible = serverCopy && (!serverCopy.deletedAt || (hasEdit && serverCopy.createdAt));
  const record = effects.reduce(applyEffect, isVisible ? serverCopy : null);
  return record && hasEdit ? { ...record, ...definition.deriveFields?.(record) } : record;
}

function applyEffect(record, effect) {
  switch (effect.type) {
    case 'create':
      return record ?? effect.fields;
    case 'update':
      return record && { ...record, ...effect.fields };
    case 'maximum':
      return record && { ...record, ...pickLaterInstants(record, effect.fields) };
    default:
      return null;
  }
}

function pickLaterInstants(record, fields) {
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([name, instant]) => !record[name] || Date.parse(instant) > Date.parse(record[name]),
    ),
  );
}
