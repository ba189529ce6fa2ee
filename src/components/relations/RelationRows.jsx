import { Avatar, Badge, ListRow } from '../../design-system';
import { useAllRecords } from '../../sync';
import { describeContact, describeOrganization, getContactName } from './names';

/** A ListRow for a contact; pass the contact through `attachPositions` to show its role. */
export function ContactRow({ contact, ...rowProps }) {
  const name = getContactName(contact);

  return (
    <ListRow
      title={name}
      subtitle={describeContact(contact)}
      leading={<Avatar id={contact.id} name={name} tone={rowProps.muted ? 'neutral' : undefined} />}
      {...rowProps}
    />
  );
}

export function OrganizationRow({ organization, ...rowProps }) {
  return (
    <ListRow
      title={organization.name}
      subtitle={describeOrganization(organization)}
      leading={
        <Avatar
          id={organization.id}
          name={organization.name}
          shape="square"
          tone={rowProps.muted ? 'neutral' : undefined}
        />
      }
      {...rowProps}
    />
  );
}

/** A Badge for each of the first `limit` labels, and one that counts the rest. */
export function LabelBadges({ labelIds, limit = 3 }) {
  const labels = useAllRecords('labels').filter((label) => labelIds.includes(label.id));

  return (
    <>
      {labels.slice(0, limit).map((label) => (
        <Badge key={label.id} label={label.name} tone={label.color} />
      ))}
      {labels.length > limit ? <Badge label={`+${labels.length - limit}`} /> : null}
    </>
  );
}
