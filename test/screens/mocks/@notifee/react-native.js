import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import notifee from '@notifee/react-native/jest-mock';

// The library's own mock accepts what the library would refuse.
notifee.displayNotification.mockImplementation(
  async notification => validateNotification(notification).id,
);

export * from '@notifee/react-native/jest-mock';
export default notifee;
