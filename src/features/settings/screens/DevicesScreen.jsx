import { useState } from 'react';

import { OfflineBanner, PagedList, showErrorToast } from '../../../components';
import {
  Badge,
  Button,
  ConfirmSheet,
  Header,
  ListRow,
  Screen,
  showToast,
  Text,
} from '../../../design-system';
import { useApiClient, useIsOnline } from '../../../sync';
import { formatDate, formatRelativeDay } from '../../../utils/format';
import { useDevices } from '../queries';

const getDeviceName = (device) => device.name || 'Unnamed device';

export function DevicesScreen() {
  const apiClient = useApiClient();
  const query = useDevices();
  const [selectedDevice, setSelectedDevice] = useState(null);
  const [isRevoking, setIsRevoking] = useState(false);

  async function revokeDevice() {
    setIsRevoking(true);
    try {
      await apiClient.delete(`/devices/${selectedDevice.id}`);
      showToast({ message: `${getDeviceName(selectedDevice)} is signed out` });
      query.refetch();
    } catch (error) {
      showErrorToast(error);
    }
    setIsRevoking(false);
    setSelectedDevice(null);
  }

  return (
    <Screen>
      <Header title="Devices" />
      <PagedList
        query={query}
        items={query.data?.items ?? []}
        header={
          query.data ? (
            <>
              <OfflineBanner />
              <Text variant="caption" color="textSecondary">
                Lost a phone? Sign it out, and it removes its saved data the next time it connects.
              </Text>
            </>
          ) : null
        }
        renderRow={(device) => <DeviceRow device={device} onRevoke={setSelectedDevice} />}
      />
      <ConfirmSheet
        visible={selectedDevice !== null}
        title={selectedDevice && `Sign out ${getDeviceName(selectedDevice)}?`}
        message="Its saved data is removed, along with any changes that haven’t synced."
        confirmLabel="Sign out device"
        destructive
        loading={isRevoking}
        onConfirm={revokeDevice}
        onClose={() => setSelectedDevice(null)}
      />
    </Screen>
  );
}

function DeviceRow({ device, onRevoke }) {
  const isOnline = useIsOnline();
  const name = getDeviceName(device);

  return (
    <ListRow
      icon="cellphone"
      tone={device.isCurrent ? 'primary' : 'neutral'}
      title={name}
      subtitle={device.isCurrent ? 'Active now' : `Active ${formatRelativeDay(device.lastUsedAt)}`}
      detail={`Signed in ${formatDate(device.signedInAt)}`}
      trailing={device.isCurrent ? <Badge label="This phone" tone="success" /> : null}
      action={
        device.isCurrent ? null : (
          <Button
            title="Sign out"
            aria-label={`Sign out ${name}`}
            variant="text"
            size="small"
            disabled={!isOnline}
            onPress={() => onRevoke(device)}
          />
        )
      }
    />
  );
}
