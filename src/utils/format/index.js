export * from './dates';
export * from './durations';
export * from './numbers';

/** Joins the parts that have a value with a middle dot: "Buyer · Novara Foods". */
export function joinParts(...parts) {
  return parts.filter(Boolean).join(' · ');
}

export function capitalize(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function getFirstName(fullName) {
  return fullName.split(' ')[0];
}
