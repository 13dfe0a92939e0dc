import { useTranslation } from 'react-i18next';
import { usePasskeySignIn } from '../../../api/passkeys';
import { useMailCode, useStartAfresh } from '../../../api/recovery';
import { BandedCard, Button, ListRow, Text } from '../../../components';
import * as Routes from '../../../constants/routes.js';
import { supportsPasskeys } from '../../../device/passkeys';
import { upiPad } from '../../../device/upiPad';
import { confirm, showError } from '../../../utils/alerts';
import { formatPhone } from '../../../utils/phone';
import { SignInStep } from '../SignInStep';

function useProofs(navigation, { phone, recoveryToken, proofs }) {
  const byPasskey = usePasskeySignIn();
  const mailCode = useMailCode(recoveryToken);
  const open = route => () =>
    navigation.navigate(route, { phone, recoveryToken });
  const rows = {
    passkey: supportsPasskeys() && {
      icon: 'fingerprint',
      disabled: byPasskey.isPending,
      onPress: () => byPasskey.mutate(phone, { onError: showError }),
    },
    email: {
      icon: 'email-outline',
      disabled: mailCode.isPending,
      onPress: () =>
        mailCode.mutate(undefined, { onSuccess: open(Routes.RecoveryByMail) }),
    },
    pin: upiPad() && { icon: 'dialpad', onPress: open(Routes.RecoveryByPin) },
    support: { icon: 'headset', onPress: open(Routes.RecoveryBySupport) },
  };
  return Object.entries(rows).filter(
    ([name, row]) => row && proofs.includes(name),
  );
}

export function RecoveryScreen({ navigation, route: { params } }) {
  const { t } = useTranslation('signIn');
  const proofs = useProofs(navigation, params);
  const startAfresh = useStartAfresh(params.recoveryToken);

  async function askToStartAfresh() {
    const question = {
      title: t('recovery.fresh.question'),
      message: t('recovery.fresh.effect'),
      confirmLabel: t('recovery.fresh.confirm'),
    };
    if (await confirm(question)) {
      startAfresh.mutate();
    }
  }

  return (
    <SignInStep
      back
      title={t('recovery.title')}
      intro={t('recovery.message', { phone: formatPhone(params.phone) })}
    >
      <BandedCard
        divided
        icon="account-check-outline"
        title={t('recovery.yes')}
      >
        {proofs.map(([name, row]) => (
          <ListRow
            key={name}
            title={t(`recovery.proofs.${name}.title`)}
            subtitle={t(`recovery.proofs.${name}.detail`)}
            {...row}
          />
        ))}
      </BandedCard>
      <BandedCard icon="sim-outline" title={t('recovery.no')}>
        <Text color="quiet">{t('recovery.fresh.why')}</Text>
        <Button
          compact
          needsNetwork
          variant="secondary"
          label={t('recovery.fresh.action')}
          loading={startAfresh.isPending}
          onPress={askToStartAfresh}
        />
      </BandedCard>
    </SignInStep>
  );
}
