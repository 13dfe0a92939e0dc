import { PermissionsAndroid, Platform } from 'react-native';
import Contacts from 'react-native-contacts';

// `limited` is iOS 18's access to only the contacts that the user picked.
const isAllowed = answer =>
  ['granted', 'authorized', 'limited'].includes(answer);

// The library's own permission calls are for iOS alone.
const isAndroid = Platform.OS === 'android';

/** Ask first: on iOS 18, the library never answers this while access is undecided or limited. */
export const mayReadContacts = () =>
  isAndroid
    ? PermissionsAndroid.check(PermissionsAndroid.PERMISSIONS.READ_CONTACTS)
    : Contacts.checkPermission().then(isAllowed);

export const askToReadContacts = () =>
  (isAndroid
    ? PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.READ_CONTACTS)
    : Contacts.requestPermission()
  ).then(isAllowed);

// Only Android gives a display name.
const nameOf = ({ displayName, givenName, familyName, company }) =>
  displayName ||
  [givenName, familyName].filter(Boolean).join(' ') ||
  company ||
  '';

/** Gives `[{name, numbers}]`, the numbers as they were saved. */
export const readContacts = async () =>
  (await Contacts.getAllWithoutPhotos()).map(contact => ({
    name: nameOf(contact),
    numbers: contact.phoneNumbers.map(({ number }) => number),
  }));
