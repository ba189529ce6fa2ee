import { defineServerQuery } from '../../sync';

export const useMeetingInvitation = defineServerQuery({
  entities: ['meeting-invitations', 'activities', 'contacts'],
  request: (activityId) => ({ url: `/activities/${activityId}/invitation` }),
});
