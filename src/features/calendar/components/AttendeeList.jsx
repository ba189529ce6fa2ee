import { Avatar, Badge, ListRow, RowGroup, Section } from '../../../design-system';

const BADGES_BY_STATUS = {
  noEmail: { label: 'No e-mail', tone: 'warning' },
  pending: { label: 'Sending', tone: 'primary' },
  invited: { label: 'Invited', tone: 'success', icon: 'check' },
  failed: { label: 'Not delivered', tone: 'danger' },
};

export function AttendeeList({ attendees }) {
  return (
    <Section title="Attendees">
      <RowGroup>
        {attendees.map(({ contactId, name, email, status }) => (
          <ListRow
            key={contactId}
            title={name}
            subtitle={email}
            leading={<Avatar id={contactId} name={name} />}
            trailing={BADGES_BY_STATUS[status] ? <Badge {...BADGES_BY_STATUS[status]} /> : null}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
