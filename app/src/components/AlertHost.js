import { useEffect } from 'react';
import { dismissDialog, useAlerts } from '../utils/alerts';
import { Dialog } from './Dialog';
import { TapShield } from './TapShield';
import { Toast } from './Toast';

/** Shows what `confirm` and `showToast` ask for. The app has one, at its root. */
export function AlertHost() {
  const { toast, dialog } = useAlerts();
  // Android may close the window and keep the process, and the next window starts on Home.
  useEffect(() => dismissDialog, []);
  return (
    <>
      {toast && <Toast toast={toast} />}
      {dialog && <Dialog {...dialog} />}
      <TapShield />
    </>
  );
}
