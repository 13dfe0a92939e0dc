export const getModel = () => 'Web browser';

export const isPinOrFingerprintSet = async () =>
  window.PublicKeyCredential.isUserVerifyingPlatformAuthenticatorAvailable();
