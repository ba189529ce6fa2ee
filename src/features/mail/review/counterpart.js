import { splitContactName } from '../../../components';
import { capitalize } from '../../../utils/format';

/** Returns the address of the person on the other side of an item, or "". */
export function getCounterpartEmail(item) {
  return (
    item.deliveryStatuses[0]?.recipient ?? (item.direction === 'in' ? item.from : item.to[0]) ?? ''
  );
}

function guessNameFromEmail(email) {
  const words = email
    .split('@')[0]
    .split(/[._-]+/)
    .filter(Boolean);
  return words.map(capitalize).join(' ');
}

/** Returns the fields of a new contact for the other side of an item, or null if it names no one. */
export function buildContactFields(item) {
  const email = getCounterpartEmail(item);
  const hasOwnName = email === item.from && item.fromName !== '' && !item.fromName.includes('@');
  const name = hasOwnName ? item.fromName : guessNameFromEmail(email);
  // Exchange writes "Wilson, Chris".
  const [lastName, firstName] = name.split(/\s*,\s*/);
  if (!lastName) {
    return null;
  }
  return { ...(firstName ? { firstName, lastName } : splitContactName(lastName)), email };
}
