import { NativeModules, Platform } from 'react-native';

// The native side of each library, and of the app's own modules. Their JavaScript runs as on a phone.

const resolving = value => jest.fn(async () => value);

const constants = NativeModules.PlatformConstants.getConstants();
NativeModules.PlatformConstants.getConstants = () => ({
  ...constants,
  Version: 36,
  osVersion: '26.0',
});

const sendsEvents = { addListener() {}, removeListeners() {} };

const BACK_CAMERA = {
  id: '0',
  position: 'back',
  hasTorch: true,
  physicalDevices: ['wide-angle-camera'],
  formats: [],
};

function keychain() {
  const entries = new Map();
  return {
    getConstants: () => ({}),
    async setGenericPasswordForOptions({ service }, username, password) {
      entries.set(service, { username, password });
      return { service };
    },
    getGenericPasswordForOptions: async ({ service }) =>
      entries.get(service) ?? false,
    resetGenericPasswordForOptions: async ({ service }) =>
      entries.delete(service),
  };
}

function storage() {
  const entries = new Map();
  return {
    getKeys: async () => [...entries.keys()],
    getValues: async (_name, keys) =>
      keys.map(key => ({ key, value: entries.get(key) ?? null })),
    setValues: async (_name, given) =>
      given.forEach(({ key, value }) => entries.set(key, value)),
    removeValues: async (_name, keys) =>
      keys.forEach(key => entries.delete(key)),
    clearStorage: async () => entries.clear(),
  };
}

const WINDOW = {
  frame: { x: 0, y: 0, width: 360, height: 640 },
  insets: { top: 44, right: 0, bottom: 24, left: 0 },
};

const pickerDialog = () => ({
  open: resolving({ action: 'dismissedAction' }),
  dismiss: resolving(true),
});

const androidOnly = {
  RNCDatePicker: pickerDialog(),
  RNCTimePicker: pickerDialog(),
  RNCMaterialDatePicker: pickerDialog(),
  RNCMaterialTimePicker: pickerDialog(),
  FileSaver: { save: resolving(true) },
  PermissionsAndroid: {
    checkPermission: resolving(false),
    requestPermission: resolving('denied'),
  },
  UpiApps: { canOpen: resolving(true), open: resolving(null) },
  UpiCaller: {
    setResponse: jest.fn(),
    goBack: jest.fn(),
  },
};

Object.assign(NativeModules, Platform.OS === 'android' && androidOnly, {
  QrReader: { read: resolving([]) },
  CameraDevices: {
    ...sendsEvents,
    getConstants: () => ({ availableCameraDevices: [BACK_CAMERA] }),
  },
  CameraView: {
    getCameraPermissionStatus: jest.fn(() => 'granted'),
    requestCameraPermission: resolving('granted'),
  },
  Contacts: {
    checkPermission: resolving('denied'),
    requestPermission: resolving('denied'),
    getAllWithoutPhotos: resolving([]),
  },
  NotifeeApiModule: {
    ...sendsEvents,
    ANDROID_API_LEVEL: 36,
    createChannel: resolving(),
    displayNotification: resolving(),
    cancelAllNotifications: resolving(),
    getInitialNotification: resolving(null),
    requestPermission: resolving({ authorizationStatus: 1 }),
  },
  Passkey: {
    create: jest.fn(),
    get: jest.fn(),
    signalUnknownCredential: resolving(),
  },
  RNAsyncStorage: storage(),
  RNCClipboard: { ...sendsEvents, setString: jest.fn() },
  RNCNetInfo: {
    ...sendsEvents,
    configure() {},
    getCurrentState: resolving({
      type: 'wifi',
      isConnected: true,
      isInternetReachable: true,
    }),
  },
  RNCSafeAreaContext: {
    getConstants: () => ({ initialWindowMetrics: WINDOW }),
  },
  RNCWebViewModule: { shouldStartLoadWithLockIdentifier: jest.fn() },
  RNDeviceInfo: {
    ...sendsEvents,
    model: 'Pixel 9',
    isPinOrFingerprintSet: resolving(true),
  },
  RNGestureHandlerModule: {
    install: () => true,
    createGestureHandler: jest.fn(),
    attachGestureHandler() {},
    updateGestureHandler() {},
    dropGestureHandler() {},
    flushOperations() {},
  },
  RNHapticFeedback: { trigger: jest.fn() },
  RNKeychainManager: keychain(),
  RNViewShot: { captureRef: resolving('iVBORw==') },
  VideoManager: { seekCmd: jest.fn() },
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
