import { RecordFallback, RecordLoader } from '../../../components';
import { ActivityForm } from '../components/ActivityForm';
import { useEmployerId } from '../queries';

/** The route takes `id` to edit an activity, or `initialValues` for a new one. */
export function ActivityEditorScreen({ route }) {
  const { id, initialValues = {} } = route.params ?? {};

  return id ? (
    <RecordLoader entity="activities" id={id} title="Edit activity" noun="activity">
      {(activity) => <ActivityForm activity={activity} />}
    </RecordLoader>
  ) : (
    <NewActivityForm initialValues={initialValues} />
  );
}

/** Links a contact's new activity to their employer too, so that both timelines show it. */
function NewActivityForm({ initialValues }) {
  const { contactId, organizationId } = initialValues;
  const employerQuery = useEmployerId(contactId, { skip: !contactId || Boolean(organizationId) });

  if (employerQuery.isLoading) {
    return <RecordFallback entity="contacts" query={employerQuery} />;
  }
  return (
    <ActivityForm
      activity={null}
      initialValues={{ ...initialValues, organizationId: organizationId ?? employerQuery.data }}
    />
  );
}
