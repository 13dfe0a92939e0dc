import notifee, {
  AndroidImportance,
  AndroidStyle,
  EventType,
} from '@notifee/react-native';
import { AppState, Platform } from 'react-native';
import { colors } from '../constants/theme';
import { i18n } from '../i18n';

let hasAsked = false;
let openTapped = null;
let waitingTap = null;

function tapped({ data }) {
  waitingTap = openTapped ? null : data;
  openTapped?.(data);
}

async function onEvent({ type, detail }) {
  if (type === EventType.PRESS) {
    tapped(detail.notification);
  }
}

// At import, because a tap can start the app, and is reported before any screen is there.
notifee.onForegroundEvent(onEvent);
notifee.onBackgroundEvent(onEvent);

/** Calls `open(about)` for each tap on a notification, the one that started the app included. */
export function onNotificationTap(open) {
  openTapped = open;
  if (waitingTap) {
    tapped({ data: waitingTap });
  }
  if (Platform.OS === 'android') {
    notifee
      .getInitialNotification()
      .then(initial => initial && tapped(initial.notification));
  }
  return () => {
    openTapped = null;
  };
}

export async function askToNotify() {
  if (!hasAsked && AppState.currentState === 'active') {
    hasAsked = true;
    await notifee.requestPermission();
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

export function clearNotifications() {
  waitingTap = null;
  return notifee.cancelAllNotifications();
}
