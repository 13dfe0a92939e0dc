import { create } from 'zustand';
import { errorMessage } from '../i18n';

export const useAlerts = create(() => ({ toast: null, dialog: null }));

/** `action` is `{label, onPress}`. A toast replaces the one before it. */
export const showToast = (message, { action } = {}) =>
  useAlerts.setState({ toast: { message, action } });

export const hideToast = () => useAlerts.setState({ toast: null });

export const showError = error => showToast(errorMessage(error));

export const dismissDialog = () => useAlerts.getState().dialog?.answer(false);

/** Asks `{title, message, confirmLabel, cancelLabel, destructive}` and gives whether the user agreed. */
export function confirm(question) {
  dismissDialog();
  return new Promise(resolve => {
    function answer(agreed) {
      useAlerts.setState({ dialog: null });
      resolve(agreed);
    }
    useAlerts.setState({ dialog: { ...question, answer } });
  });
}
