import { isSharedFileOfType } from '../../components';
import { InvitationAction } from './components/InvitationAction';
import { CalendarFileScreen } from './screens/CalendarFileScreen';
import { MeetingInvitationScreen } from './screens/MeetingInvitationScreen';

export const calendarFeature = {
  screens: { MeetingInvitation: MeetingInvitationScreen, CalendarFile: CalendarFileScreen },
  activityMenuActions: [{ key: 'invitation', order: 10, Component: InvitationAction }],
  incomingShareHandlers: [
    {
      key: 'calendar',
      order: 40,
      getRoute: (share) =>
        isSharedFileOfType(share, ['ics'], ['text/calendar'])
          ? { name: 'CalendarFile', params: { file: share.file } }
          : null,
    },
  ],
};
