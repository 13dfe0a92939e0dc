const FAILURES = {
  NotAllowedError: 'The passkey was not given. Try again.',
  InvalidStateError: 'This device already has a passkey for your account.',
};

const ceremony = (method, parser) => async options => {
  try {
    const publicKey = window.PublicKeyCredential[parser](options);
    return (await navigator.credentials[method]({ publicKey })).toJSON();
  } catch ({ name }) {
    throw new Error(
      FAILURES[name] ??
        'Passkeys do not work here. Open the console at its usual address, in an up-to-date browser.',
    );
  }
};

/** Both take the server's options, and give the credential to send back. */
export const makePasskey = ceremony('create', 'parseCreationOptionsFromJSON');
export const signWithPasskey = ceremony('get', 'parseRequestOptionsFromJSON');
