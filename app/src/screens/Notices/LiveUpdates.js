import { useEffect, useState } from 'react';
import { refreshMe } from '../../api/account';
import { refreshAfterPayment } from '../../api/afterPayment';
import { refreshCart } from '../../api/cart';
import { stayOnHub } from '../../api/hub';
import {
  markNoticeRead,
  onNewNotice,
  receiveNotice,
  refreshNotices,
} from '../../api/notices';
import { refreshOrders } from '../../api/orders';
import { fetchPayment, rememberPayment } from '../../api/payments';
import { useDeviceRegistration } from '../../api/push';
import { refreshTickets } from '../../api/support';
import { refreshWallet } from '../../api/wallet';
import {
  askToNotify,
  clearNotifications,
  tappedNotices,
} from '../../device/notifications';
import { useIsOnline } from '../../hooks/useIsOnline';
import { onSignOut } from '../../stores/signOut';
import { openSubject } from './subjects';

const POLL_MS = 30_000;

onSignOut(clearNotifications);

function catchUp() {
  refreshOrders();
  refreshCart();
  refreshWallet();
  refreshTickets();
  refreshNotices();
}

// If it cannot be read now, what it touched is refreshed when the connection comes back.
const followPayment = id =>
  fetchPayment(id)
    .then(rememberPayment)
    .then(refreshAfterPayment, () => {});

function refreshForNotice(notice) {
  refreshMe();
  catchUp();
  if (notice.about?.paymentId) {
    followPayment(notice.about.paymentId);
  }
}

function openTapped({ id, about }) {
  markNoticeRead(id);
  openSubject(about);
}

function onOrderStatus({ status }) {
  refreshOrders();
  if (status === 'placed') {
    refreshCart();
    askToNotify();
  }
}

function useIsOnHub() {
  const isOnline = useIsOnline();
  const [isConnected, setConnected] = useState(false);
  useEffect(() => {
    if (isOnline) {
      return stayOnHub({
        onOrderStatus,
        onOrderChanged() {
          refreshOrders();
        },
        onNotice: receiveNotice,
        onDisconnected: () => setConnected(false),
        onConnected() {
          setConnected(true);
          catchUp();
        },
      });
    }
  }, [isOnline]);
  return isConnected;
}

/** Keeps orders, tickets and notices fresh: by the hub, by push, and failing the hub by polling. */
export function LiveUpdates() {
  const isOnHub = useIsOnHub();
  useEffect(() => {
    if (!isOnHub) {
      const poll = setInterval(catchUp, POLL_MS);
      return () => clearInterval(poll);
    }
  }, [isOnHub]);

  useDeviceRegistration();
  useEffect(() => onNewNotice(refreshForNotice), []);
  useEffect(() => tappedNotices.listen(openTapped), []);
  return null;
}
