import { NativeModules, Platform } from 'react-native';

const resolving = value => jest.fn(async () => value);

const constants = NativeModules.PlatformConstants.getConstants();
NativeModules.PlatformConstants.getConstants = () => ({
  ...constants,
  Version: 36,
  osVersion: '26.0',
});

const androidOnly = {
  FileSaver: { save: resolving(true) },
  PermissionsAndroid: {
    checkPermission: resolving(false),
    requestPermission: resolving('denied'),
  },
  UpiApps: { canOpen: resolving(true), open: resolving(null) },
  UpiCaller: {
    isWaiting: resolving(false),
    setResponse: jest.fn(),
    goBack: jest.fn(),
  },
};

Object.assign(NativeModules, Platform.OS === 'android' && androidOnly, {
  QrReader: { read: resolving([]) },
  ImagePicker: {
    launchImageLibrary: jest.fn((_options, answer) =>
      answer({ assets: [{ uri: 'file:///cache/picked.jpg' }] }),
    ),
  },
  ReactNativeBiometrics: {
    isSensorAvailable: resolving({ available: true, isDeviceSecure: true }),
    authenticateWithOptions: resolving({ success: true }),
  },
  RNShare: {
    getConstants: () => ({}),
    isBase64File: async url => url.startsWith('data:'),
    open: resolving({ success: true, message: '' }),
  },
});
