import { View } from 'react-native';

import { Icon } from '../design-system';
import { useRecordSyncStatus } from '../sync';

const MARKERS = {
  pending: { label: 'Not synced yet', icon: 'cloud-upload-outline', color: 'textTertiary' },
  failed: { label: 'Needs your attention', icon: 'cloud-alert-outline', color: 'danger' },
};

/** A small cloud beside a record with edits that the server does not have. */
export function UnsyncedMarker({ id, style }) {
  const marker = MARKERS[useRecordSyncStatus(id)];
  return marker ? (
    <View accessible role="img" aria-label={marker.label} style={style}>
      <Icon name={marker.icon} size={18} color={marker.color} />
    </View>
  ) : null;
}
