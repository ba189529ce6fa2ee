export const ACTIVITY_TYPES = {
  call: { label: 'Call', icon: 'phone-outline', tone: 'info', durationMin: 15 },
  meeting: { label: 'Meeting', icon: 'account-group-outline', tone: 'primary', durationMin: 60 },
  task: { label: 'Task', icon: 'checkbox-marked-outline', tone: 'success', durationMin: 30 },
  email: { label: 'E-mail', icon: 'email-outline', tone: 'warning', durationMin: 15 },
  message: { label: 'Message', icon: 'message-text-outline', tone: 'neutral', durationMin: 15 },
  letter: { label: 'Letter', icon: 'file-document-outline', tone: 'neutral', durationMin: 15 },
};

/** Returns `{label, icon, tone}` for an activity from selectActivities, custom type included. */
export function getActivityType(activity) {
  const builtInType = ACTIVITY_TYPES[activity.type];
  return {
    label: activity.customTypeName ?? builtInType.label,
    icon: activity.customTypeIcon ?? builtInType.icon,
    tone: builtInType.tone,
  };
}
