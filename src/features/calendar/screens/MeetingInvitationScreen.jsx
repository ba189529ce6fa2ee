import { useNavigation } from '@react-navigation/native';
import { object } from 'yup';

import {
  createTextSchema,
  FormScreen,
  FormTextField,
  OfflineBanner,
  OfflineState,
  RecordFallback,
  showErrorToast,
  useEditorForm,
} from '../../../components';
import {
  Banner,
  Button,
  ConfirmSheet,
  EmptyState,
  ErrorState,
  Header,
  ListRow,
  RowGroup,
  Screen,
  ScreenScrollView,
  showToast,
  SkeletonList,
  useDisclosure,
} from '../../../design-system';
import { useApiClient, useIsOnline, useRecord, useRecordSyncStatus } from '../../../sync';
import { formatDateTime, formatDuration, joinParts } from '../../../utils/format';
import { AttendeeList } from '../components/AttendeeList';
import { useMeetingInvitation } from '../queries';

const TITLE = 'Calendar invitation';
const invitationSchema = object({
  location: createTextSchema(500),
  message: createTextSchema(5000),
});

export function MeetingInvitationScreen({ navigation, route }) {
  const { id } = route.params;
  const isOnline = useIsOnline();
  const activityQuery = useRecord('activities', id);
  const query = useMeetingInvitation(id);
  const isUnsynced = useRecordSyncStatus(id) !== null;

  function renderFallback() {
    if (query.currentData) {
      return (
        <EmptyState
          icon="account-multiple-plus-outline"
          title="No one to invite yet"
          message="Add a contact or attendees to this meeting."
          actionLabel="Edit meeting"
          onAction={() => navigation.navigate('ActivityEditor', { id })}
        />
      );
    }
    if (!isOnline) {
      return <OfflineState message="Invitations need a connection." />;
    }
    return query.error && !isUnsynced ? (
      <ErrorState message={query.error.message} onRetry={query.refetch} />
    ) : (
      <SkeletonList rowCount={3} />
    );
  }

  if (!activityQuery.data) {
    return (
      <RecordFallback entity="activities" query={activityQuery} title={TITLE} noun="meeting" />
    );
  }
  if (query.currentData?.attendees.length > 0) {
    return (
      <InvitationForm
        activity={activityQuery.data}
        invitation={query.currentData}
        canSend={isOnline && !isUnsynced}
        onCancelled={query.refetch}
      />
    );
  }
  return (
    <Screen>
      <Header title={TITLE} />
      <ScreenScrollView>{renderFallback()}</ScreenScrollView>
    </Screen>
  );
}

function InvitationForm({ activity, invitation, canSend, onCancelled }) {
  const navigation = useNavigation();
  const apiClient = useApiClient();
  const cancelSheet = useDisclosure();
  const { status, location, message, attendees } = invitation;
  const form = useEditorForm({ schema: invitationSchema, defaultValues: { location, message } });
  const path = `/activities/${activity.id}/invitation`;
  const isSent = status === 'sent';

  function leaveForm() {
    showToast({ message: isSent ? 'The update is on its way' : 'The invitation is on its way' });
    navigation.goBack();
  }

  function cancelInvitation() {
    cancelSheet.close();
    apiClient.delete(path).then(onCancelled, showErrorToast);
  }

  return (
    <FormScreen
      title={TITLE}
      form={form}
      submitLabel={isSent ? 'Send update' : 'Send invitation'}
      submitIcon="send-outline"
      submitDisabled={!canSend || !attendees.some((attendee) => attendee.email)}
      footer={
        isSent ? (
          <Button
            title="Cancel the invitation"
            variant="text"
            disabled={!canSend}
            onPress={cancelSheet.open}
          />
        ) : null
      }
      onSubmit={(values) => apiClient.post(path, values)}
      onSaved={leaveForm}
    >
      <OfflineBanner />
      <RowGroup>
        <ListRow
          icon="account-group-outline"
          tone="primary"
          title={activity.subject}
          titleLines={2}
          subtitle={joinParts(
            formatDateTime(activity.startAt),
            formatDuration(activity.durationMin),
          )}
        />
      </RowGroup>
      {status === 'cancelled' ? (
        <Banner tone="warning" message="This invitation was cancelled. You can send it again." />
      ) : (
        <Banner
          icon="calendar-sync-outline"
          message="If you move or delete the meeting later, their calendars follow."
        />
      )}
      <AttendeeList attendees={attendees} />
      <FormTextField name="location" label="Location" placeholder="An address or a video link" />
      <FormTextField
        name="message"
        label="Message"
        hint="Your own notes on the meeting are never sent."
        multiline
      />
      <ConfirmSheet
        visible={cancelSheet.isOpen}
        title="Cancel the invitation?"
        message="The attendees get a cancellation. The meeting stays in your planner."
        confirmLabel="Send cancellation"
        cancelLabel="Keep it"
        destructive
        onConfirm={cancelInvitation}
        onClose={cancelSheet.close}
      />
    </FormScreen>
  );
}
