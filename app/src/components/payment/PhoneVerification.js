import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { useBinding } from '../../hooks/useBinding';
import { useSims } from '../../hooks/useSims';
import { maskPhone } from '../../utils/phone';
import {
  Button,
  Card,
  ErrorNotice,
  Hint,
  Notice,
  Screen,
  Text,
  Timeline,
} from '..';
import { PhoneToBank } from './PhoneToBank';
import { SimChoice } from './SimChoice';

function Steps({ phone, leadsTo, sim, progress: { isVerifying, answer } }) {
  const { t } = useTranslation('bankAccounts');
  const names = [
    ...(sim.canChoose ? ['allow', 'sim'] : []),
    'sms',
    leadsTo,
  ].filter(Boolean);
  const beforeSending = sim.sims ? 'sim' : names[0];
  const at = answer
    ? names.indexOf('sms') + 1
    : names.indexOf(isVerifying ? 'sms' : beforeSending);
  const steps = names.map((name, index) => ({
    title: t(`verify.steps.${name}.title`),
    detail: t(`verify.steps.${name}.detail`, {
      phone: maskPhone(phone),
      context: index < at ? 'done' : undefined,
    }),
    time: t('verify.step', { number: index + 1 }),
    state: ['done', 'current', 'upcoming'][Math.sign(index - at) + 1],
    content: name === 'sim' && sim.chosen && (
      <SimChoice {...sim} disabled={index < at} onChoose={sim.choose} />
    ),
  }));
  return (
    <Card paper>
      <Timeline steps={steps} />
    </Card>
  );
}

function SendSms({ sim: { canChoose, sims, chosen, askAgain }, progress }) {
  const { t } = useTranslation('bankAccounts');
  const { error, isVerifying, verify } = progress;
  if (sims !== undefined && !chosen) {
    const openSettings = {
      label: t('verify.openSettings'),
      onPress: () => Linking.openSettings(),
    };
    return (
      <>
        <Notice
          message={sims ? t('verify.noSim') : t('verify.refused')}
          action={!sims && openSettings}
        />
        <Button label={t('common:retry')} onPress={askAgain} />
      </>
    );
  }
  return (
    <>
      <ErrorNotice
        error={error?.status === 429 ? { code: 'noBindingsLeft' } : error}
      />
      <Button
        needsNetwork
        label={chosen ? t('verify.sendFrom', chosen) : t('verify.send')}
        loading={isVerifying || (canChoose && !chosen)}
        onPress={() => verify(chosen?.id)}
      />
    </>
  );
}

/**
 * The screen that proves to the bank that this phone holds the SIM for `phone`. `binding` and
 * `onBound` are those of `useBinding`. `leadsTo` names the step after it, whose button is `next`.
 */
export function PhoneVerification({
  phone,
  leadsTo,
  binding,
  onBound,
  next,
  ...screen
}) {
  const { t } = useTranslation('bankAccounts');
  const sim = useSims();
  const progress = useBinding(binding, onBound);
  return (
    <Screen
      {...screen}
      footer={
        progress.answer ? next : <SendSms sim={sim} progress={progress} />
      }
    >
      <PhoneToBank icon="message-text-outline" />
      <View>
        <Text role="heading" variant="title" align="center">
          {t('verify.title')}
        </Text>
        <Text color="quiet" align="center">
          {t('verify.why')}
        </Text>
      </View>
      <Steps phone={phone} leadsTo={leadsTo} sim={sim} progress={progress} />
      <Hint icon="shield-check-outline">{t('verify.charge')}</Hint>
    </Screen>
  );
}
