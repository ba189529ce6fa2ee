import { RowGroup, Section, Stack } from '../../../design-system';
import { Extensions } from '../../../extensions';
import { useBriefActivities } from '../queries';
import { ActivityRow } from './ActivityRow';
import { BriefPerson } from './BriefPerson';

/** What to know before a planned activity with `contacts`, all from the local database. */
export function MeetingBrief({ activity, contacts }) {
  const contactId = contacts[0]?.id ?? null;
  const { data } = useBriefActivities(
    { activityId: activity.id, contactId, organizationId: activity.organizationId },
    { skip: !contactId && !activity.organizationId },
  );

  return (
    <>
      {contacts.length > 0 ? (
        <Section title="Meeting brief">
          <Stack gap="sm">
            {contacts.map((contact) => (
              <BriefPerson key={contact.id} contact={contact} />
            ))}
          </Stack>
        </Section>
      ) : null}
      <BriefActivities
        title="Last conversations"
        activities={data?.conversations}
        showsRelation={!contactId}
      />
      <BriefActivities
        title="Still open"
        activities={data?.openActivities}
        showsRelation={!contactId}
      />
      <Extensions name="briefSections" activity={activity} />
    </>
  );
}

function BriefActivities({ title, activities = [], showsRelation }) {
  return activities.length === 0 ? null : (
    <Section title={title}>
      <RowGroup>
        {activities.map((activity) => (
          <ActivityRow
            key={activity.id}
            activity={activity}
            showsRelation={showsRelation}
            showsNotes
          />
        ))}
      </RowGroup>
    </Section>
  );
}
