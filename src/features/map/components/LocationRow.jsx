import { ContactRow, OrganizationRow } from '../../../components';
import { calculateDistanceKm, formatDistance, getCoordinates } from '../geometry';
import { hasPosition } from '../relationKinds';

/** `record` comes from useLocations. With an `origin`, the row shows its distance from there. */
export function LocationRow({ record, origin, ...rowProps }) {
  const trailing =
    origin && hasPosition(record)
      ? formatDistance(calculateDistanceKm(origin, getCoordinates(record)))
      : null;

  return record.entity === 'contacts' ? (
    <ContactRow contact={record} trailing={trailing} {...rowProps} />
  ) : (
    <OrganizationRow organization={record} trailing={trailing} {...rowProps} />
  );
}
