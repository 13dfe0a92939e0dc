import { useAlerts } from '../utils/alerts';
import { Dialog } from './Dialog';
import { TapShield } from './TapShield';
import { Toast } from './Toast';

/** Shows what `confirm` and `showToast` ask for. The app has one, at its root. */
export function AlertHost() {
  const { toast, dialog } = useAlerts();
  return (
    <>
      {toast && <Toast toast={toast} />}
      {dialog && <Dialog {...dialog} />}
      <TapShield />
    </>
  );
}
