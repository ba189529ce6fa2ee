import { RouteAction } from '../../../components';

export function InvitationAction({ activity, onClose }) {
  return activity.type === 'meeting' ? (
    <RouteAction
      label="Calendar invitation"
      description="Put this meeting in the attendees’ calendars"
      icon="calendar-account-outline"
      route="MeetingInvitation"
      params={{ id: activity.id }}
      onClose={onClose}
    />
  ) : null;
}
