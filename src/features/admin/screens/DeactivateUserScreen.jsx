import {
  FormScreen,
  FormSelectField,
  OfflineNotice,
  RecordLoader,
  useEditorForm,
  useUserOptions,
} from '../../../components';
import { Avatar, Banner, ListRow, RowGroup } from '../../../design-system';
import { useAccount, useIsOnline } from '../../../sync';
import { OwnedCounts } from '../components/OwnedCounts';
import { deactivationSchema } from '../schema';

export function DeactivateUserScreen({ navigation, route }) {
  return (
    <RecordLoader entity="users" id={route.params.id} noun="user">
      {(user) => <DeactivationForm navigation={navigation} user={user} />}
    </RecordLoader>
  );
}

function DeactivationForm({ navigation, user }) {
  const { apiClient, storeRecords } = useAccount();
  const isOnline = useIsOnline();
  const successorOptions = useUserOptions().filter((option) => option.value !== user.id);
  const form = useEditorForm({ schema: deactivationSchema, defaultValues: { successorId: null } });

  async function deactivateUser(values) {
    const response = await apiClient.post(`/users/${user.id}/deactivate`, values);
    await storeRecords('users', [response.user]);
    return response.job;
  }

  return (
    <FormScreen
      title={user.active ? 'Deactivate user' : 'Hand over records'}
      form={form}
      keepsDraft={false}
      submitLabel={user.active ? 'Deactivate and hand over' : 'Hand over'}
      submitVariant={user.active ? 'danger' : 'primary'}
      submitDisabled={!isOnline}
      onSubmit={deactivateUser}
      onSaved={(job) => navigation.replace('Job', { id: job.id, title: 'Handover' })}
    >
      <OfflineNotice message="This needs a connection." />
      <RowGroup>
        <ListRow
          leading={<Avatar id={user.id} name={user.name} />}
          title={user.name}
          subtitle={user.email}
        />
      </RowGroup>
      {user.active ? (
        <Banner
          tone="warning"
          message="They are signed out at once, and their phones remove the saved data, unsynced changes included. The handover can’t be undone."
        />
      ) : null}
      <FormSelectField
        name="successorId"
        label="Successor"
        icon="account-arrow-right-outline"
        options={successorOptions}
        hint="Takes over their relations, planned activities and open sales. Done activities and closed sales keep their name."
      />
      <OwnedCounts userId={user.id} />
    </FormScreen>
  );
}
