// Hermes has no Intl.supportedValuesOf, so the IANA names are bundled.
import TIME_ZONE_NAMES from './timeZoneNames.json';

/** Returns "New York (America)" for "America/New_York". */
function formatTimeZone(name) {
  const [area, ...locations] = name.replaceAll('_', ' ').split('/');
  return locations.length > 0 ? `${locations.at(-1)} (${area})` : area;
}

/** Returns the device's time zone, or null when it is not one that the server knows by name. */
export function getDeviceTimeZone() {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return TIME_ZONE_NAMES.includes(timeZone) ? timeZone : null;
}

/** Returns every time zone as an option, after `selectedName` and the device's. */
export function listTimeZoneOptions(selectedName) {
  const names = new Set([selectedName, getDeviceTimeZone(), ...TIME_ZONE_NAMES].filter(Boolean));
  return [...names].map((name) => ({ value: name, label: formatTimeZone(name) }));
}
