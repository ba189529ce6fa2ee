import { useState } from 'react';

import { NoResults, OfflineBanner, PagedList, RouteRow } from '../../../components';
import {
  Avatar,
  Badge,
  FloatingButton,
  Header,
  Screen,
  SearchField,
  Stack,
} from '../../../design-system';
import { useCurrentUser } from '../../../sync';
import { foldText } from '../../../utils/foldText';
import { getRoleName } from '../../../utils/roles';
import { InvitationsSection } from '../components/InvitationsSection';
import { useUsers } from '../queries';

const MAX_USERS_WITHOUT_SEARCH = 10;

export function UsersScreen({ navigation }) {
  const currentUser = useCurrentUser();
  const query = useUsers();
  const [searchText, setSearchText] = useState('');
  const users = query.data ?? [];
  const matches = users.filter((user) =>
    foldText(`${user.name} ${user.email}`).includes(foldText(searchText)),
  );

  function renderUser(user) {
    return (
      <RouteRow
        leading={
          <Avatar id={user.id} name={user.name} tone={user.active ? undefined : 'neutral'} />
        }
        title={user.name}
        subtitle={getRoleName(user.role)}
        muted={!user.active}
        trailing={user.id === currentUser.id ? <Badge label="You" tone="primary" /> : null}
        route="User"
        params={{ id: user.id }}
      />
    );
  }

  return (
    <Screen>
      <Header title="Users" />
      <Stack gap="sm" inset>
        <OfflineBanner />
        {users.length > MAX_USERS_WITHOUT_SEARCH ? (
          <SearchField label="Search users" value={searchText} onChangeText={setSearchText} />
        ) : null}
      </Stack>
      <PagedList
        query={query}
        items={matches}
        entity="users"
        hasFloatingButton
        header={searchText ? null : <InvitationsSection />}
        getSectionTitle={(user) => (user.active ? 'Active' : 'Deactivated')}
        renderRow={renderUser}
        emptyState={<NoResults searchText={searchText} onClear={() => setSearchText('')} />}
      />
      <FloatingButton
        icon="account-plus-outline"
        label="Invite a colleague"
        onPress={() => navigation.navigate('InviteUser')}
      />
    </Screen>
  );
}
