import { parseAmount } from '@potli/rules';
import { istDay } from '@potli/rules/time.js';
import { checkTransferAmount } from '@potli/rules/transfers.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTransactions } from '../../../api/history';
import {
  Button,
  Divider,
  FormField,
  PagedList,
  QueryState,
  Row,
  Screen,
  Text,
} from '../../../components';
import * as Routes from '../../../constants/routes.js';
import { sizes, space } from '../../../constants/theme';
import { optional, useParsedForm } from '../../../hooks/useParsedForm';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { formatDay } from '../../../utils/dates';
import { Bubble } from './Bubble';
import { PersonHeader } from './PersonHeader';

function Composer({ vpa }) {
  const { t } = useTranslation('sendMoney');
  const navigation = useNavigation();
  const form = useParsedForm(
    { amountP: optional(text => checkTransferAmount(parseAmount(text))) },
    { amountP: '' },
  );
  const proceed = form.submit(({ amountP }) => {
    navigation.push(Routes.Amount, { vpa, amountP });
    form.setValue('amountP', '');
  });
  return (
    <Row gap="md" style={styles.composer}>
      <FormField
        form={form}
        name="amountP"
        hideLabel
        label={t('thread.amount')}
        placeholder={t('thread.amount')}
        prefix="₹"
        inputMode="decimal"
        onSubmitEditing={proceed}
        style={styles.fill}
        boxStyle={styles.field}
      />
      <Button label={t('payment:pay')} onPress={proceed} style={styles.pay} />
    </Row>
  );
}

function Entry({ transaction, earlier }) {
  const { createdAt } = transaction;
  const startsDay = !earlier || istDay(earlier.createdAt) !== istDay(createdAt);
  return (
    <View style={styles.entry}>
      {startsDay && (
        <Row>
          <Divider style={styles.fill} />
          <Text variant="caption" color="quiet">
            {formatDay(createdAt)}
          </Text>
          <Divider style={styles.fill} />
        </Row>
      )}
      <Bubble transaction={transaction} />
    </View>
  );
}

/** The payments to and from one `{vpa, name}`, with the latest at the foot. */
export function PersonScreen({ route }) {
  const { t } = useTranslation('sendMoney');
  const { vpa, name } = route.params;
  const thread = useTransactions({ vpa });
  useRefetchOnFocus(thread);
  return (
    <Screen
      header={<PersonHeader vpa={vpa} name={name} />}
      scroll={false}
      footer={<Composer vpa={vpa} />}
    >
      {thread.data?.length > 0 ? (
        <PagedList
          inverted
          query={thread}
          refreshControl={undefined}
          renderItem={({ item, index }) => (
            <Entry transaction={item} earlier={thread.data[index + 1]} />
          )}
          contentContainerStyle={styles.thread}
        />
      ) : (
        <QueryState
          query={thread}
          skeletonStyle={styles.loading}
          empty={{
            icon: 'swap-vertical',
            title: t('thread.empty.title'),
            message: t('thread.empty.message'),
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  composer: { alignItems: 'flex-start' },
  field: { minHeight: sizes.button },
  pay: { minWidth: '34%' },
  entry: { gap: space.sm },
  thread: { gap: space.sm, paddingBottom: space.xs },
  loading: { padding: space.gutter },
});
