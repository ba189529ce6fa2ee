import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import {
  canDeleteRecord,
  ContactRow,
  getContactName,
  LabelBadges,
  OrganizationRow,
  UnsyncedMarker,
  useAttentionThreshold,
  useDeleteRecord,
} from '../../../components';
import { Badge, Inline, SelectionMark, SwipeRow, Text, useHaptics } from '../../../design-system';
import { useCurrentUser } from '../../../sync';
import { formatAge } from '../../../utils/format';
import { useActivityActions } from '../../activities';
import { useDeleteOrganization } from '../../organizations';

const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Select' }];

/** Returns the ListRow props that open the record, or that select it during a selection. */
function useRowProps({ record, isSelecting, isSelected, onToggle }, detailRoute, status) {
  const navigation = useNavigation();
  const haptics = useHaptics();

  function toggleRecord() {
    haptics.trigger('selection');
    onToggle(record.id);
  }

  if (isSelecting) {
    return {
      role: 'checkbox',
      'aria-checked': isSelected,
      selected: isSelected,
      trailing: <SelectionMark role="checkbox" checked={isSelected} />,
      onPress: toggleRecord,
    };
  }
  return {
    trailing: (
      <Inline gap="xs" justify="flex-end" style={styles.trailing}>
        <UnsyncedMarker id={record.id} />
        {status}
      </Inline>
    ),
    onPress: () => navigation.navigate(detailRoute, { id: record.id }),
    onLongPress: toggleRecord,
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: toggleRecord,
  };
}

/** `links` holds the `contactId` and `organizationId` that a call or a planned activity gets. */
function useSwipeProps({ record, isSelecting }, { phoneNumber, links, onDelete }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { startCall } = useActivityActions();

  const callAction = {
    label: 'Call',
    icon: 'phone-outline',
    tone: 'success',
    onPress: () => startCall({ phoneNumber, ...links }),
  };
  const planAction = {
    label: 'Plan',
    icon: 'calendar-plus-outline',
    tone: 'primary',
    onPress: () => navigation.navigate('ActivityEditor', { initialValues: links }),
  };
  const deleteAction = {
    label: 'Delete',
    icon: 'trash-can-outline',
    tone: 'danger',
    onPress: onDelete,
  };

  return {
    rowKey: record.id,
    enabled: !isSelecting,
    leftActions: phoneNumber ? [callAction] : [],
    rightActions: canDeleteRecord(user, record) ? [planAction, deleteAction] : [planAction],
  };
}

function LastActivityAge({ contact }) {
  const isOutOfTouch = useAttentionThreshold();

  if (!contact.lastActivityAt) {
    return null;
  }
  const age = formatAge(contact.lastActivityAt);
  return isOutOfTouch(contact) ? (
    <Badge label={age} tone="warning" />
  ) : (
    <Text variant="caption" color="textTertiary">
      {age}
    </Text>
  );
}

export const ContactListRow = memo(function ContactListRow(props) {
  const contact = props.record;
  const deleteWithUndo = useDeleteRecord('contacts');
  const rowProps = useRowProps(props, 'ContactDetail', <LastActivityAge contact={contact} />);
  const swipeProps = useSwipeProps(props, {
    phoneNumber: contact.mobilePhone || contact.phone,
    links: { contactId: contact.id, organizationId: contact.position?.organizationId ?? null },
    onDelete: () => deleteWithUndo(contact, `${getContactName(contact)} deleted`),
  });

  return (
    <SwipeRow {...swipeProps}>
      <ContactRow contact={contact} {...rowProps} />
    </SwipeRow>
  );
});

export const OrganizationListRow = memo(function OrganizationListRow(props) {
  const organization = props.record;
  const deleteOrganization = useDeleteOrganization();
  const firstLabel = <LabelBadges labelIds={organization.labels.slice(0, 1)} />;
  const rowProps = useRowProps(props, 'OrganizationDetail', firstLabel);
  const swipeProps = useSwipeProps(props, {
    phoneNumber: organization.phone,
    links: { organizationId: organization.id },
    onDelete: () => deleteOrganization(organization),
  });

  return (
    <SwipeRow {...swipeProps}>
      <OrganizationRow organization={organization} titleLines={2} {...rowProps} />
    </SwipeRow>
  );
});

const styles = StyleSheet.create({
  trailing: { maxWidth: '40%' },
});
