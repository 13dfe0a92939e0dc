// The library's names for what WebAuthn throws.
const ERRORS = {
  NotAllowedError: 'UserCancelled',
  AbortError: 'UserCancelled',
  InvalidStateError: 'CredentialAlreadyExists',
  NotSupportedError: 'NotSupported',
};

const ceremony = (method, parser) => async request => {
  try {
    const publicKey = window.PublicKeyCredential[parser](request);
    return (await navigator.credentials[method]({ publicKey })).toJSON();
  } catch (problem) {
    throw Object.assign(new Error(problem.message), {
      error: ERRORS[problem.name] ?? 'RequestFailed',
    });
  }
};

export const Passkey = {
  isSupported: () =>
    Boolean(window.PublicKeyCredential?.parseCreationOptionsFromJSON),
  createPlatformKey: ceremony('create', 'parseCreationOptionsFromJSON'),
  getPlatformKey: ceremony('get', 'parseRequestOptionsFromJSON'),
  signalUnknownCredential: async passkey =>
    window.PublicKeyCredential.signalUnknownCredential(passkey),
};
