import notifee, {
  AndroidImportance,
  AndroidStyle,
  EventType,
} from '@notifee/react-native';
import { PermissionsAndroid, Platform } from 'react-native';
import { colors } from '../constants/theme';
import { i18n } from '../i18n';
import { createMailbox } from '../utils/mailbox';
import { isInFront } from './appState';

/** Each is `{id, about}`. */
export const tappedNotices = createMailbox();

let lastTappedId = null;

function tapped({ id, data }) {
  lastTappedId = id;
  tappedNotices.put({ id, about: data });
}

async function onEvent({ type, detail }) {
  if (type === EventType.PRESS) {
    tapped(detail.notification);
  }
}

/** Call it as the bundle loads: a tap can start the app, and is reported before any screen is there. */
export function collectTaps() {
  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);
}

/** The tap that opened the app's window. iOS reports it as it does any other. */
export function collectOpeningTap() {
  if (Platform.OS === 'android') {
    notifee.getInitialNotification().then(initial => {
      // notifee gives the process's latest tap, even one that an earlier window has opened.
      if (initial && initial.notification.id !== lastTappedId) {
        tapped(initial.notification);
      }
    });
  }
}

// notifee asks Android even for what is granted, and the app would take that for the user's leaving.
const isGrantedOnAndroid = () =>
  Platform.OS === 'android' &&
  PermissionsAndroid.check(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);

let hasAsked = false;

export async function askToNotify() {
  if (!hasAsked && isInFront()) {
    hasAsked = true;
    if (!(await isGrantedOnAndroid())) {
      await notifee.requestPermission();
    }
  }
}

// On Android, notifee reads the words as HTML.
const asPlainText = words =>
  Platform.OS === 'android'
    ? words.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : words;

export async function showNotification({ id, title, text, about }) {
  await askToNotify();
  const channelId = await notifee.createChannel({
    id: 'updates',
    name: i18n.t('notices:channel'),
    importance: AndroidImportance.HIGH,
  });
  const body = asPlainText(text);
  await notifee.displayNotification({
    id,
    title: asPlainText(title),
    body,
    data: about,
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: colors.brass,
      onlyAlertOnce: true,
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: body },
    },
  });
}

export const clearNotifications = () => notifee.cancelAllNotifications();
