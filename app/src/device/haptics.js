import { trigger } from 'react-native-haptic-feedback';

export const haptics = {
  tap: () => trigger('impactLight'),
  success: () => trigger('notificationSuccess'),
  warning: () => trigger('notificationWarning'),
  error: () => trigger('notificationError'),
};
