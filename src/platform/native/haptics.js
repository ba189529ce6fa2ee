import HapticFeedback from 'react-native-haptic-feedback';

const FEEDBACK_BY_TYPE = {
  selection: 'selection',
  light: 'impactLight',
  medium: 'impactMedium',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
};

export const haptics = {
  trigger: (type) => HapticFeedback.trigger(FEEDBACK_BY_TYPE[type]),
};
