export * from '@notifee/react-native/jest-mock';
export { default } from '@notifee/react-native/jest-mock';
