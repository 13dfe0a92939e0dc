import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, cleanupAsync, configure } from '@testing-library/react-native';
import { queryClient } from '../../../app/src/api/queryClient';
import { endSession } from '../../../app/src/api/session';
import { config } from '../../../app/src/config';
import { i18n } from '../../../app/src/i18n';
import { hideToast } from '../../../app/src/utils/alerts';
import { DEMO_DEVICE } from '../../../dev/standIns/bank/demoPhone';

// These two have no native module to replace. Reanimated's native side is a second JavaScript
// engine, which it never calls under Jest, and a sheet moves only by Reanimated and by layout.
jest.mock('react-native-reanimated', () => require('./reanimated'));
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/mock'));

// Jest asks for 100 frames, and React takes a stack trace for each element that it makes.
Error.stackTraceLimit = 10;

configure({ asyncUtilTimeout: 20_000 });
notifyManager.setNotifyFunction(notify => act(notify));

// No waiting between tries, and no timer left to hold the process open.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, retryDelay: 0, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

// A pad on which nobody types: these tests answer at the bank instead.
beforeEach(() => {
  config.upiPad = {
    device: async () => DEMO_DEVICE,
    bind: jest.fn(async () => true),
    credential: jest.fn(() => new Promise(() => {})),
  };
});

afterEach(async () => {
  await cleanupAsync();
  jest.useRealTimers();
  await endSession();
  hideToast();
  onlineManager.setOnline(true);
  await i18n.changeLanguage('en');
});
