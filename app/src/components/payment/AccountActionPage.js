import { Modal } from 'react-native';
import { TapShield } from '../TapShield';
import { BankPage } from './BankPage';

/** The bank's page for a `useAccountAction`, above the screen that asked for it. */
export function AccountActionPage({ page }) {
  return (
    page && (
      <Modal
        statusBarTranslucent
        navigationBarTranslucent
        onRequestClose={page.answer}
      >
        <BankPage
          url={page.subject}
          onFinish={page.answer}
          onClose={page.answer}
        />
        <TapShield />
      </Modal>
    )
  );
}
