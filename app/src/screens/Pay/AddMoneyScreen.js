import { formatRupees, parseAmount } from '@potli/rules';
import { rupees } from '@potli/rules/money.js';
import { amountAsTyped, typedAmountP } from '@potli/rules/typedAmount.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { confirmSameAmount } from '../../api/repeats';
import { useWallet } from '../../api/wallet';
import {
  Card,
  Chip,
  ListRow,
  QueryState,
  Row,
  Screen,
  Text,
} from '../../components';
import {
  AmountField,
  PayButton,
  PayMethodPicker,
} from '../../components/payment';
import { useAttempt } from '../../hooks/useAttempt';
import { useParsedForm } from '../../hooks/useParsedForm';
import { useMethodChoice } from '../../hooks/useMethodChoice';
import { UnfinishedTopUps } from './UnfinishedTopUps';

const USUAL_AMOUNTS_P = [500, 1000, 2000].map(rupees);

export function AddMoneyScreen({ route }) {
  const { t } = useTranslation('pay');
  const wallet = useWallet();
  const form = useParsedForm(
    { amountP: parseAmount },
    { amountP: amountAsTyped(route.params?.amountP) },
  );
  const typedP = typedAmountP(form.watch('amountP'));
  const choice = useMethodChoice({ purpose: 'addMoney', amountP: typedP });
  const { makeAttempt, isAttempting } = useAttempt();

  const add = form.submit(async ({ amountP }) => {
    if (amountP > wallet.data.roomP) {
      form.setError('amountP', {
        message: t('errors.walletLimit', wallet.data),
      });
      return;
    }
    const how = await choice.confirm();
    if (how) {
      const topUp = { purpose: 'addMoney', amountP };
      await makeAttempt(async ({ pay }) => {
        if (await confirmSameAmount(topUp)) {
          await pay({ ...topUp, ...how });
        }
      });
    }
  });

  return (
    <Screen
      title={t('addMoney.title')}
      footer={
        wallet.data && (
          <PayButton choice={choice} loading={isAttempting} onPress={add} />
        )
      }
    >
      <QueryState query={wallet}>
        {({ balanceP, roomP, limitP, unfinishedTopUps }) => (
          <>
            <Card divided>
              <ListRow
                icon="wallet-outline"
                title={t('wallet.balance')}
                right={<Text variant="strong">{formatRupees(balanceP)}</Text>}
              />
            </Card>
            {unfinishedTopUps && <UnfinishedTopUps topUps={unfinishedTopUps} />}
            <AmountField
              form={form}
              hint={
                roomP
                  ? t('errors.walletLimit', { roomP })
                  : t('addMoney.full', { limitP })
              }
            />
            <Row>
              {USUAL_AMOUNTS_P.map(amountP => (
                <Chip
                  key={amountP}
                  label={formatRupees(amountP)}
                  selected={amountP === typedP}
                  disabled={amountP > roomP}
                  onPress={() =>
                    form.setValue('amountP', amountAsTyped(amountP), {
                      shouldValidate: true,
                    })
                  }
                  style={styles.chip}
                />
              ))}
            </Row>
            <PayMethodPicker choice={choice} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({ chip: { flex: 1 } });
