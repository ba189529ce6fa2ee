import { useState } from 'react';
import { View } from 'react-native';

import { ListSectionTitle, showErrorToast } from '../../../components';
import { ActionSheet, Badge, Banner, ListRow, RowGroup, showToast } from '../../../design-system';
import { useApiClient, useIsOnline } from '../../../sync';
import { formatRelativeDay, joinParts } from '../../../utils/format';
import { getRoleName } from '../../../utils/roles';
import { useInvitations } from '../queries';

export function InvitationsSection() {
  const apiClient = useApiClient();
  const isOnline = useIsOnline();
  const { data, error, refetch } = useInvitations();
  const [selected, setSelected] = useState(null);

  function reportResult(request, message) {
    request.then(() => {
      showToast({ message });
      refetch();
    }, showErrorToast);
  }

  if (error && !error.isNetworkError) {
    const message = 'The invitations didn’t load.';
    return <Banner tone="danger" message={message} actionLabel="Retry" onAction={refetch} />;
  }
  if (!data?.items.length) {
    return null;
  }
  return (
    <View>
      <ListSectionTitle title="Invited" isFirst />
      <RowGroup>
        {data.items.map((invitation) => (
          <InvitationRow
            key={invitation.id}
            invitation={invitation}
            disabled={!isOnline}
            onPress={() => setSelected(invitation)}
          />
        ))}
      </RowGroup>
      <ActionSheet
        visible={selected !== null}
        title={selected?.name || selected?.email}
        subtitle={selected?.name ? selected.email : undefined}
        onClose={() => setSelected(null)}
        actions={[
          {
            label: 'Send again',
            description: 'With a new code, valid for seven days',
            icon: 'email-sync-outline',
            onPress: () =>
              reportResult(
                apiClient.post(`/invitations/${selected.id}/resend`),
                'Invitation sent again',
              ),
          },
          {
            label: 'Revoke invitation',
            description: 'The code stops working',
            icon: 'email-remove-outline',
            destructive: true,
            onPress: () =>
              reportResult(apiClient.delete(`/invitations/${selected.id}`), 'Invitation revoked'),
          },
        ]}
      />
    </View>
  );
}

function InvitationRow({ invitation, ...rowProps }) {
  const hasExpired = Date.parse(invitation.expiresAt) <= Date.now();

  return (
    <ListRow
      icon="email-outline"
      tone={hasExpired ? 'neutral' : 'warning'}
      title={invitation.name || invitation.email}
      subtitle={joinParts(
        getRoleName(invitation.role),
        `invited ${formatRelativeDay(invitation.sentAt)}`,
      )}
      subtitleLines={2}
      trailing={hasExpired ? <Badge label="Expired" tone="danger" /> : null}
      showChevron
      {...rowProps}
    />
  );
}
