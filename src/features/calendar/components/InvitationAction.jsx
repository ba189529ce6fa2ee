import { useNavigation } from '@react-navigation/native';

import { ActionRow } from '../../../design-system';

export function InvitationAction({ activity, onClose }) {
  const navigation = useNavigation();

  function openInvitation() {
    onClose();
    navigation.navigate('MeetingInvitation', { id: activity.id });
  }

  return activity.type === 'meeting' ? (
    <ActionRow
      label="Calendar invitation"
      description="Put this meeting in the attendees’ calendars"
      icon="calendar-account-outline"
      onPress={openInvitation}
    />
  ) : null;
}
