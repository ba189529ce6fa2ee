import { getCountryName } from '../../utils/countries';
import { joinParts } from '../../utils/format';
import { RECORD_KINDS } from '../../utils/recordKinds';

export const getContactName = RECORD_KINDS.contact.getName;

/** Splits typed text at its first space. A single word is a last name, which a contact must have. */
export function splitContactName(fullName) {
  const [firstWord, ...otherWords] = fullName.trim().split(/\s+/);
  return otherWords.length === 0
    ? { firstName: '', lastName: firstWord }
    : { firstName: firstWord, lastName: otherWords.join(' ') };
}

/** "Buyer · Novara Foods" for a contact that went through `attachPositions`. */
export function describeContact(contact) {
  const position = joinParts(contact.position?.roleTitle, contact.position?.organizationName);
  return position || contact.email || contact.city;
}

export function describeOrganization(organization) {
  return [organization.city, getCountryName(organization.country)].filter(Boolean).join(', ');
}
