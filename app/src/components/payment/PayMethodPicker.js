import { COD_LIMIT_P, EMI_MINIMUM_P } from '@potli/rules/payMethods.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { errorMessage } from '../../i18n';
import { accountLabel, cardLabel } from '../../utils/payments';
import { BandedCard, Divided, LinkButton, ListRow, QueryState, Row } from '..';
import { ChoiceSheets } from './ChoiceSheets';

const ICONS = {
  upi: 'at',
  card: 'credit-card-outline',
  netbanking: 'bank-outline',
  cod: 'cash',
  emi: 'calendar-month-outline',
};

const SUBTITLES = {
  upi: (t, { bankLink }) =>
    bankLink ? accountLabel(bankLink) : t('picker.linkNext'),
  card: (t, { card }) => (card ? cardLabel(card) : t('picker.cardNext')),
  netbanking: (t, { bank }) => bank?.name ?? t('picker.bankNext'),
  cod: t => t('picker.codLimit', { amountP: COD_LIMIT_P }),
  emi: (t, { plan }) =>
    plan
      ? t('emi.plan', plan)
      : t('picker.emiFrom', { amountP: EMI_MINIMUM_P }),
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
      disabled={balanceP === 0}
      onPress={() => choice.pick({ usesWallet: walletP === 0 })}
    />
  );
}

/** What can still be chosen about the selected method. */
function MethodDetails({ choice }) {
  const { t } = useTranslation('payment');
  const { method, card, saveCard } = choice;
  const { bankLinks, cards } = choice.options.data;
  const isByCard = method === 'card' || method === 'emi';
  const links = [
    method === 'upi' &&
      bankLinks.length > 1 && ['account', t('picker.changeAccount')],
    method === 'netbanking' && ['bank', t('picker.chooseBank')],
    method === 'emi' && ['plan', t('picker.choosePlan')],
    isByCard && cards.length > 0 && ['card', t('picker.changeCard')],
  ].filter(Boolean);
  return (
    <View style={styles.details}>
      {isByCard && !card && (
        <ListRow
          title={t('picker.saveCard')}
          subtitle={t('picker.saveCardHint')}
          control="checkbox"
          checked={saveCard}
          onPress={() => choice.pick({ saveCard: !saveCard })}
        />
      )}
      <Row gap="xl">
        {links.map(([sheet, label]) => (
          <LinkButton
            key={sheet}
            label={label}
            onPress={() => choice.pickIn(sheet)}
            style={styles.link}
          />
        ))}
      </Row>
    </View>
  );
}

function MethodRow({ name, refusal, choice }) {
  const { t } = useTranslation('payment');
  const isChosen = choice.method === name;

  function choose() {
    choice.pick({
      method: name,
      ...(choice.method === 'wallet' && { usesWallet: false }),
    });
    if (name === 'emi' && !choice.plan) {
      choice.pickIn('plan');
    }
  }

  return (
    <>
      <ListRow
        icon={ICONS[name]}
        title={t(`picker.methods.${name}`)}
        subtitle={SUBTITLES[name](t, choice)}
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

/** Every way to pay, for a `useMethodChoice`. */
export function PayMethodPicker({ choice }) {
  const { t } = useTranslation('payment');
  return (
    <>
      <BandedCard divided icon="lock-outline" title={t('title')}>
        <QueryState compact query={choice.options}>
          {() => (
            <Divided>
              {choice.takesWallet && <WalletRow choice={choice} />}
              {choice.offered.map(method => (
                <MethodRow key={method.name} {...method} choice={choice} />
              ))}
            </Divided>
          )}
        </QueryState>
      </BandedCard>
      <ChoiceSheets choice={choice} />
    </>
  );
}

const styles = StyleSheet.create({
  details: { paddingLeft: space.xxl + space.md },
  link: { flexShrink: 1, marginTop: -space.sm },
});
