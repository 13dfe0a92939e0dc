// Runs inside Hermes: the native modules. One that is not described here accepts any call and does nothing.

const { phone } = globalThis;

phone.otherwiseInert = (known, answer = () => {}) =>
  new Proxy(known, {
    get: (_, name) => (name in known ? known[name] : answer),
  });

const emit = (name, event) =>
  phone.callable.RCTDeviceEventEmitter().emit(name, event);
const resolving = value => () => Promise.resolve(value);
const withConstants = constants => ({ getConstants: () => constants });

phone.requests = [];
let lastRequestId = 0;

const Networking = {
  sendRequest(...given) {
    if (typeof given[0] === 'string') {
      const [method, url, id, headers, data] = given;
      phone.requests.push({ id, method, url, headers, body: data.string });
    } else {
      // iOS takes one object, and numbers the request itself.
      const [{ method, url, headers, data }, onNumbered] = given;
      lastRequestId += 1;
      phone.requests.push({
        id: lastRequestId,
        method,
        url,
        headers,
        body: data.string,
      });
      onNumbered(lastRequestId);
    }
  },
};

phone.answer = (id, status, text) => {
  emit('didReceiveNetworkResponse', [id, status, {}, '']);
  emit('didReceiveNetworkData', [id, text]);
  emit('didCompleteNetworkResponse', [id, null]);
};

phone.openLink = url => emit('url', { url });

const saved = new Map();
const secrets = new Map();
const WINDOW = { x: 0, y: 0, width: 390, height: 844, scale: 2, fontScale: 1 };
const linking = { getInitialURL: resolving(null) };

const installing = proxyName => ({
  installTurboModule() {
    globalThis[proxyName] = phone.otherwiseInert({}, () => ({}));
    return true;
  },
});

const MODULES = {
  AppState: withConstants({ initialAppState: 'active' }),
  DeviceInfo: withConstants({ Dimensions: { window: WINDOW, screen: WINDOW } }),
  ExceptionsManager: {
    reportException: ({ message }) => phone.problems.push(message),
  },
  IntentAndroid: linking,
  LinkingManager: linking,
  NativeMicrotasksCxx: { queueMicrotask: phone.queueMicrotask },
  Networking,
  PlatformConstants: withConstants({
    Version: 36,
    osVersion: '26.0',
    reactNativeVersion: { major: 0, minor: 86, patch: 0 },
  }),
  NotifeeApiModule: { getInitialNotification: resolving(null) },
  ReactNativeBiometrics: {
    isSensorAvailable: resolving({ isDeviceSecure: true }),
    authenticateWithOptions: resolving({ success: true }),
  },
  ReanimatedModule: installing('__reanimatedModuleProxy'),
  WorkletsModule: installing('__workletsModuleProxy'),
  RNAsyncStorage: {
    getKeys: () => Promise.resolve([...saved.keys()]),
    getValues: (_, keys) =>
      Promise.resolve(
        keys.map(key => ({ key, value: saved.get(key) ?? null })),
      ),
    setValues: (_, entries) =>
      Promise.resolve(
        entries.forEach(({ key, value }) => saved.set(key, value)),
      ),
    removeValues: (_, keys) =>
      Promise.resolve(keys.forEach(key => saved.delete(key))),
  },
  RNCNetInfo: {
    getCurrentState: resolving({ type: 'wifi', isConnected: true }),
  },
  RNDeviceInfo: { model: 'Pixel 9', isPinOrFingerprintSet: resolving(false) },
  RNKeychainManager: {
    setGenericPasswordForOptions: ({ service }, username, password) =>
      Promise.resolve(secrets.set(service, { username, password })),
    getGenericPasswordForOptions: ({ service }) =>
      Promise.resolve(secrets.get(service) ?? false),
    resetGenericPasswordForOptions: ({ service }) =>
      Promise.resolve(secrets.delete(service)),
  },
};

// React Native does without these.
const ABSENT = ['BlobModule', 'NativePerformanceCxx'];

globalThis.nativeModuleProxy = new Proxy(
  {},
  {
    get: (_, name) =>
      ABSENT.includes(name)
        ? null
        : phone.otherwiseInert({ ...withConstants({}), ...MODULES[name] }),
  },
);

phone.WINDOW = WINDOW;
phone.launch = name =>
  globalThis.RN$AppRegistry.runApplication(name, {
    rootTag: 1,
    initialProps: {},
    fabric: true,
  });
