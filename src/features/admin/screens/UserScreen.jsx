import { useState } from 'react';

import { OfflineBanner, RecordFallback, showErrorToast } from '../../../components';
import {
  Avatar,
  Badge,
  Button,
  ConfirmSheet,
  createThemedStyles,
  Header,
  Screen,
  ScreenScrollView,
  Section,
  showToast,
  Stack,
  Text,
} from '../../../design-system';
import { useAccount, useCurrentUser, useIsOnline, useRecord } from '../../../sync';
import { getRoleName } from '../../../utils/roles';
import { OwnedCounts } from '../components/OwnedCounts';
import { RoleOptions } from '../components/RoleOptions';

export function UserScreen({ navigation, route }) {
  const query = useRecord('users', route.params.id);
  return query.data ? (
    <UserDetail navigation={navigation} user={query.data} />
  ) : (
    <RecordFallback entity="users" query={query} noun="user" />
  );
}

function UserDetail({ navigation, user }) {
  const styles = useStyles();
  const { apiClient, storeRecords } = useAccount();
  const isSelf = useCurrentUser().id === user.id;
  const isOnline = useIsOnline();
  const [isSaving, setIsSaving] = useState(false);
  const [ownNextRole, setOwnNextRole] = useState(null);
  const isDisabled = !isOnline || isSaving;
  const openHandover = () => navigation.navigate('DeactivateUser', { id: user.id });

  // Access changes skip the outbox: an admin has to know at once whether they took effect.
  async function saveUser(request, message) {
    setIsSaving(true);
    try {
      await storeRecords('users', [await request]);
      showToast({ message });
    } catch (error) {
      showErrorToast(error);
    }
    setIsSaving(false);
  }

  function changeRole(role) {
    setOwnNextRole(null);
    const request = apiClient.patch(`/users/${user.id}`, { role, updatedAt: user.updatedAt });
    saveUser(request, `${user.name} is now ${getRoleName(role).toLowerCase()}`);
  }

  function reactivateUser() {
    saveUser(apiClient.post(`/users/${user.id}/reactivate`), `${user.name} can sign in again`);
  }

  return (
    <Screen>
      <Header title="User" />
      <ScreenScrollView>
        <OfflineBanner />
        <Stack gap="xs" style={styles.summary}>
          <Avatar
            id={user.id}
            name={user.name}
            size={72}
            tone={user.active ? undefined : 'neutral'}
          />
          <Text role="heading" variant="heading" align="center">
            {user.name}
          </Text>
          <Text variant="caption" color="textSecondary" align="center">
            {user.email}
          </Text>
          {user.active ? null : <Badge label="Deactivated" style={styles.badge} />}
        </Stack>
        <OwnedCounts userId={user.id} />
        {user.active ? (
          <Section title="Role">
            <RoleOptions
              value={user.role}
              disabled={isDisabled}
              onChange={isSelf ? setOwnNextRole : changeRole}
            />
          </Section>
        ) : (
          <Stack gap="sm">
            <Button
              title="Reactivate"
              icon="account-check-outline"
              disabled={isDisabled}
              onPress={reactivateUser}
            />
            <Button
              title="Hand over remaining records"
              variant="secondary"
              disabled={isDisabled}
              onPress={openHandover}
            />
          </Stack>
        )}
        {user.active && !isSelf ? (
          <Button
            title="Deactivate"
            icon="account-off-outline"
            variant="dangerSecondary"
            disabled={isDisabled}
            onPress={openHandover}
          />
        ) : null}
      </ScreenScrollView>
      <ConfirmSheet
        visible={ownNextRole !== null}
        title="Stop being an administrator?"
        message="Only another administrator can give you the role back."
        confirmLabel="Change my role"
        destructive
        onConfirm={() => changeRole(ownNextRole)}
        onClose={() => setOwnNextRole(null)}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  summary: { alignItems: 'center', paddingBottom: spacing.xs },
  badge: { alignSelf: 'center' },
}));
