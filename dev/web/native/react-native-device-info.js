export const getModel = () => 'Web browser';

export const isPinOrFingerprintSet = async () =>
  PublicKeyCredential.isUserVerifyingPlatformAuthenticatorAvailable();
