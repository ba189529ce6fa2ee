import {
  FormScreen,
  FormTextField,
  RecordLoader,
  useEditorForm,
  useSaveRecord,
} from '../../../components';
import { Avatar, createThemedStyles, ListRow, RowGroup, Text } from '../../../design-system';
import { useCurrentUser } from '../../../sync';
import { getRoleName } from '../../../utils/roles';
import { profileSchema } from '../schema';

export function ProfileScreen() {
  return (
    <RecordLoader entity="users" id={useCurrentUser().id} title="Profile" noun="profile">
      {(user) => <ProfileForm user={user} />}
    </RecordLoader>
  );
}

function ProfileForm({ user }) {
  const styles = useStyles();
  const saveUser = useSaveRecord('users', user);
  const form = useEditorForm({ schema: profileSchema, defaultValues: { name: user.name } });

  return (
    <FormScreen title="Profile" form={form} onSubmit={saveUser}>
      <Avatar id={user.id} name={form.watch('name') || user.name} size={80} style={styles.avatar} />
      <FormTextField
        name="name"
        label="Name"
        type="name"
        icon="account-outline"
        hint="Shown to colleagues and on the mail you send."
        isLast
      />
      <RowGroup>
        <ListRow icon="email-outline" title={user.email} subtitle="You sign in with this address" />
        <ListRow icon="shield-account-outline" title={getRoleName(user.role)} subtitle="Role" />
      </RowGroup>
      {user.role === 'admin' ? null : (
        <Text variant="caption" color="textTertiary">
          An administrator can change your role.
        </Text>
      )}
    </FormScreen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  avatar: { alignSelf: 'center', marginVertical: spacing.sm },
}));
