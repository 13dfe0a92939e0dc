import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { errorMessage } from '../../i18n';
import { cardLabel, emiFacts } from '../../utils/payments';
import {
  Card,
  Icon,
  ListRow,
  QueryState,
  SectionTitle,
  Text,
  Touchable,
} from '..';
import { ChoiceSheets } from './ChoiceSheets';
import { MethodDetails } from './MethodDetails';
import { UpiChoices } from './UpiChoices';

const ICONS = {
  upi: 'at',
  card: 'credit-card-outline',
  netbanking: 'bank-outline',
  cod: 'cash',
  emi: 'calendar-month-outline',
};

const cheapest = plans =>
  plans.reduce((best, plan) => (plan.monthlyP < best.monthlyP ? plan : best));

const SUBTITLES = {
  card: (_t, { card }) => card && cardLabel(card),
  netbanking: (_t, { bank }) => bank?.name,
  emi: (t, { plan, plans, card, method }) =>
    plan
      ? `${t('emi.plan', emiFacts(plan))} · ${method === 'emi' && card ? cardLabel(card) : plan.issuerName}`
      : t('picker.emiFrom', emiFacts(cheapest(plans))),
};

function WalletRow({ choice }) {
  const { t } = useTranslation('payment');
  const { walletP, restP } = choice;
  const balanceP = choice.options.data.walletP;
  const share = restP
    ? t('picker.walletPart', { walletP, restP })
    : t('picker.walletAll', { leftP: balanceP - walletP });
  return (
    <ListRow
      icon="wallet-outline"
      title={t('picker.useWallet')}
      subtitle={walletP ? share : t('picker.walletHas', { balanceP })}
      control="switch"
      checked={walletP > 0}
      onPress={() => choice.pick({ usesWallet: walletP === 0 })}
    />
  );
}

function MethodRow({ name, refusal, choice }) {
  const { t } = useTranslation('payment');
  const isChosen = choice.method === name;

  function choose() {
    choice.pickMethod(name);
    if (name === 'emi' && !choice.plan) {
      choice.pickIn('plan');
    }
  }

  return (
    <>
      <ListRow
        icon={ICONS[name]}
        title={t(`picker.methods.${name}`)}
        subtitle={!refusal && SUBTITLES[name]?.(t, choice)}
        control="radio"
        checked={isChosen}
        disabled={Boolean(refusal)}
        reason={refusal && errorMessage(refusal)}
        onPress={choose}
      />
      {isChosen && <MethodDetails choice={choice} />}
    </>
  );
}

/** Starts open unless it holds only EMI, which is the one that few shoppers miss. */
function Unavailable({ methods, choice }) {
  const { t } = useTranslation('payment');
  const [wantsOpen, setOpen] = useState();
  const isOpen = wantsOpen ?? methods.some(({ name }) => name !== 'emi');
  const label = t('picker.unavailable', { number: methods.length });
  return (
    <View style={styles.unavailable}>
      <Touchable
        label={label}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={styles.toggle}
      >
        <Text color="quiet" style={styles.label}>
          {label}
        </Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="quiet" />
      </Touchable>
      {isOpen &&
        methods.map(method => (
          <MethodRow key={method.name} {...method} choice={choice} />
        ))}
    </View>
  );
}

function Methods({ choice }) {
  const { t } = useTranslation('payment');
  const open = choice.offered.filter(({ refusal }) => !refusal);
  const refused = choice.offered.filter(({ refusal }) => refusal);
  const others = open.filter(({ name }) => name !== 'upi');
  const takesUpi = others.length < open.length;
  return (
    <>
      <SectionTitle title={takesUpi ? t('picker.byUpi') : t('title')} />
      {takesUpi && <UpiChoices choice={choice} />}
      {(choice.takesWallet || others.length > 0) && (
        <Card paper divided>
          {choice.takesWallet && <WalletRow choice={choice} />}
          {others.map(method => (
            <MethodRow key={method.name} {...method} choice={choice} />
          ))}
        </Card>
      )}
      {refused.length > 0 && <Unavailable methods={refused} choice={choice} />}
    </>
  );
}

/** Every way to pay, for a `useMethodChoice`. */
export const PayMethodPicker = ({ choice }) => (
  <>
    <QueryState compact query={choice.options}>
      {() => <Methods choice={choice} />}
    </QueryState>
    <ChoiceSheets choice={choice} />
  </>
);

const styles = StyleSheet.create({
  unavailable: { marginVertical: -space.sm, paddingHorizontal: space.lg },
  toggle: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
});
