import { AppRegistry, Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { api } from '../../../app/src/api/client';
import { BankPage } from '../../../app/src/components/payment/BankPage';
import { TapShield } from '../../../app/src/components/TapShield';
import { DEMO_DEVICE, DEMO_SIMS } from '../../standIns/bank/demoPhone.js';

const useOpenPad = create(() => ({ pad: null }));

const credentialIn = url => /[?&]credential=([^&#]+)/.exec(url)?.[1] ?? null;

/** Lies over the whole app, as NPCI's library does. */
function WithPad({ children }) {
  const { pad } = useOpenPad();
  const close = () => pad.answer(null);
  return (
    <>
      {children}
      {pad && (
        <Modal
          aria-label="UPI PIN pad"
          statusBarTranslucent
          navigationBarTranslucent
          onRequestClose={close}
        >
          <SafeAreaProvider>
            <BankPage
              url={pad.url}
              onFinish={url => pad.answer(credentialIn(url))}
              onClose={close}
            />
            <TapShield />
          </SafeAreaProvider>
        </Modal>
      )}
    </>
  );
}

const showPad = (url, { signal }) =>
  new Promise(resolve => {
    const pad = {
      url,
      answer(credential) {
        useOpenPad.setState(open => (open.pad === pad ? { pad: null } : open));
        resolve(credential);
      },
    };
    signal?.addEventListener('abort', () => pad.answer(null));
    useOpenPad.setState({ pad });
  });

/** A UpiPad over the stand-in bank, whose challenge is the address of its PIN page. `sim()` is as in dev/web/system/phoneSettings.js. */
export function standInUpiPad(sim = () => 'usual') {
  AppRegistry.setWrapperComponentProvider(() => WithPad);
  return {
    device: async () =>
      sim() === 'replaced' ? `${DEMO_DEVICE} with a new SIM` : DEMO_DEVICE,
    sims: async () => (sim() === 'refused' ? null : DEMO_SIMS),
    async bind({ text, simId }) {
      if (sim() !== 'undelivered') {
        await api.post('/stand-ins/sms-to-bank', { text, simId });
      }
      return true;
    },
    credential: showPad,
  };
}
