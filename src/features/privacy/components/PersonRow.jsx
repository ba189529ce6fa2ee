import { Avatar, Badge, ListRow } from '../../../design-system';

/** @param {{person: import('../../../api/schema').components['schemas']['Person']}} props */
export function PersonRow({ person, ...rowProps }) {
  return (
    <ListRow
      leading={<Avatar id={person.id} name={person.name} />}
      title={person.name}
      titleLines={2}
      subtitle={person.email}
      trailing={person.isDeleted ? <Badge label="Deleted" tone="neutral" /> : null}
      {...rowProps}
    />
  );
}
