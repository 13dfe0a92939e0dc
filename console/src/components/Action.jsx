import { useIsMutating } from '@tanstack/react-query';
import { useEffect, useId, useRef } from 'react';
import { useLocation } from 'wouter';
import { create } from 'zustand';
import { newRequestId } from '../api/client.js';
import { useIsSignedIn } from '../api/session.js';
import { Button } from './Button.jsx';
import { Form, Submit } from './Form.jsx';

// The open dialog is kept here, as it was when asked for. A refresh of the page behind it can
// then neither close it nor change what the person is agreeing to.
const useAsked = create(() => ({ asked: null }));
const forget = () => useAsked.setState({ asked: null });

/**
 * A button that asks before it acts. The dialog has a `title`, `children` and a `confirm` button,
 * and takes the props of `Form`. `send` also gets an id that stays the same for each retry.
 */
export const Action = ({ label, name, icon, kind, ...dialog }) => (
  <Button
    icon={icon}
    kind={kind}
    aria-label={name}
    aria-haspopup="dialog"
    onClick={() =>
      useAsked.setState({ asked: { ...dialog, requestId: newRequestId() } })
    }
  >
    {label}
  </Button>
);

function Dialog({ title, confirm, send, requestId, children, ...form }) {
  const id = useId();
  const dialog = useRef(null);
  const isSignedIn = useIsSignedIn();
  // What has been sent cannot be called back, so the dialog stays for the answer.
  const isSending = useIsMutating({ mutationKey: [requestId] }) > 0;
  const close = () => dialog.current?.close();
  useEffect(() => {
    // It steps aside for the sign-in form, and comes back with what was typed.
    dialog.current[isSignedIn ? 'showModal' : 'close']();
  }, [isSignedIn]);

  return (
    <dialog
      ref={dialog}
      aria-labelledby={id}
      onCancel={event => isSending && event.preventDefault()}
      onClose={() => isSignedIn && forget()}
    >
      <h2 id={id}>{title}</h2>
      <Form
        {...form}
        mutationKey={[requestId]}
        send={values => send(values, requestId)}
        onDone={close}
      >
        {children}
        <div className="row end">
          <Button disabled={isSending} onClick={close}>
            Cancel
          </Button>
          <Submit>{confirm}</Submit>
        </div>
      </Form>
    </dialog>
  );
}

export function ActionDialog() {
  const { asked } = useAsked();
  const [path] = useLocation();
  useEffect(() => forget, [path]);
  return asked && <Dialog key={asked.requestId} {...asked} />;
}
