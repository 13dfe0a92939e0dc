import {
  parseAccountNumber,
  parseIfsc,
  parseVpa,
} from '@potli/rules/typedInput.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshAfterPayment } from '../../api/afterPayment';
import {
  redirectRefund,
  usePaymentOptions,
  usePolledPayment,
} from '../../api/payments';
import {
  Button,
  Card,
  EmptyState,
  FormField,
  ListRow,
  Notice,
  QueryState,
  Screen,
} from '../../components';
import { onlyFieldsOf, useParsedForm } from '../../hooks/useParsedForm';
import { confirm } from '../../utils/alerts';
import { accountLabel, refusedP } from '../../utils/payments';

const INPUTS = {
  vpa: { inputMode: 'email', autoCapitalize: 'none' },
  account: { inputMode: 'numeric' },
  ifsc: { autoCapitalize: 'characters' },
};

/** Each has what is `known` of it, or `parsers` for what must be typed. */
function destinationsFor(t, { canPayOut, bankLinks }) {
  const wallet = {
    icon: 'wallet-outline',
    title: t('titles.addMoney'),
    subtitle: t('redirect.atOnce'),
    known: { wallet: true },
  };
  const payouts = [
    ...bankLinks.map(link => ({
      icon: 'bank-outline',
      title: accountLabel(link),
      known: { bankLinkId: link.id },
    })),
    { icon: 'at', title: t('redirect.toUpiId'), parsers: { vpa: parseVpa } },
    {
      icon: 'bank-transfer',
      title: t('redirect.toAccount'),
      parsers: { account: parseAccountNumber, ifsc: parseIfsc },
    },
  ].map(payout => ({ ...payout, subtitle: t('redirect.inDays') }));
  return canPayOut ? [wallet, ...payouts] : [wallet];
}

function Destinations({ payment, options }) {
  const { t } = useTranslation('payment');
  const navigation = useNavigation();
  const destinations = destinationsFor(t, options);
  const [chosenTitle, setChosenTitle] = useState();
  const chosen = destinations.find(({ title }) => title === chosenTitle);
  const parsers = chosen?.parsers ?? {};
  const form = useParsedForm(parsers);
  const amountP = refusedP(payment);

  const isSureOf = typed =>
    confirm({
      title: t('redirect.sure', {
        amountP,
        to: Object.values(typed).join(' · '),
      }),
      message: t('redirect.final'),
      confirmLabel: t('redirect.yes'),
    });

  const send = form.submit(async values => {
    const to = chosen.known ?? onlyFieldsOf(parsers, values);
    if (chosen.known || (await isSureOf(to))) {
      await redirectRefund(payment.id, to);
      refreshAfterPayment(payment);
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    }
  });

  return (
    <Screen
      title={t('redirect.screenTitle')}
      footer={
        <Button
          needsNetwork
          label={t('redirect.send')}
          amountP={amountP}
          disabled={!chosen}
          reason={t('redirect.choose')}
          loading={form.formState.isSubmitting}
          onPress={send}
        />
      }
    >
      <Notice
        tone="neutral"
        title={t('redirect.title')}
        message={t('redirect.why', { amountP })}
      />
      <Card paper divided>
        {destinations.map(({ icon, title, subtitle }) => (
          <ListRow
            key={title}
            icon={icon}
            title={title}
            subtitle={subtitle}
            control="radio"
            checked={title === chosenTitle}
            onPress={() => setChosenTitle(title)}
          />
        ))}
      </Card>
      {Object.keys(parsers).map((name, index) => (
        <FormField
          key={name}
          form={form}
          name={name}
          label={t(`redirect.fields.${name}`)}
          autoFocus={index === 0}
          autoCorrect={false}
          {...INPUTS[name]}
        />
      ))}
    </Screen>
  );
}

/** Asks where a refund should go, after the bank refused it or its payout came back. */
export function RedirectRefundScreen({ route }) {
  const { t } = useTranslation('payment');
  const payment = usePolledPayment(route.params.id);
  const options = usePaymentOptions();
  return payment.data && options.data && refusedP(payment.data) > 0 ? (
    <Destinations payment={payment.data} options={options.data} />
  ) : (
    <Screen title={t('redirect.screenTitle')}>
      <QueryState query={payment.data ? options : payment}>
        {() => (
          <EmptyState icon="cash-refund" title={t('errors.noRefundWaiting')} />
        )}
      </QueryState>
    </Screen>
  );
}
