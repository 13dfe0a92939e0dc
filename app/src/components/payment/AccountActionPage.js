import { Modal } from 'react-native';
import { TapShield } from '../TapShield';
import { BankPage } from './BankPage';

const credentialIn = url => /[?&]credential=([^&#]+)/.exec(url)?.[1];

/** The bank's page for a `useAccountAction`, above the screen that asked for it. */
export function AccountActionPage({ page }) {
  return (
    page && (
      <Modal
        statusBarTranslucent
        navigationBarTranslucent
        onRequestClose={() => page.answer(null)}
      >
        <BankPage
          url={page.subject}
          onFinish={url => page.answer(credentialIn(url))}
          onClose={() => page.answer(null)}
        />
        <TapShield />
      </Modal>
    )
  );
}
