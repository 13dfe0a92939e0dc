export const Passkey = {
  isSupported: () => true,
  createPlatformKey: jest.fn(),
  getPlatformKey: jest.fn(),
  signalUnknownCredential: jest.fn(async () => {}),
};
