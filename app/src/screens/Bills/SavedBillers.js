import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  useRemoveBiller,
  useSaveBiller,
  useSavedBillers,
} from '../../api/bills';
import {
  BandedCard,
  Card,
  IconButton,
  ListRow,
  QueryState,
  Row,
} from '../../components';
import { confirm } from '../../stores/alerts';
import { CATEGORY_ICONS } from './categories';

function SavedBiller({ saved: { id, biller, consumerNo } }) {
  const { t } = useTranslation('bills');
  const navigation = useNavigation();
  const removing = useRemoveBiller();

  async function remove() {
    const question = {
      title: t('saved.removeQuestion'),
      message: `${biller.name} · ${consumerNo}`,
      confirmLabel: t('saved.remove'),
      destructive: true,
    };
    if (await confirm(question)) {
      removing.mutate(id);
    }
  }

  return (
    <Row>
      <ListRow
        icon={CATEGORY_ICONS[biller.category]}
        iconTile
        title={biller.name}
        subtitle={consumerNo}
        chevron={false}
        onPress={() => navigation.navigate('PayBill', { biller, consumerNo })}
        style={styles.fill}
      />
      <IconButton
        icon="trash-can-outline"
        variant="plain"
        color="quiet"
        label={t('saved.removeName', { name: biller.name })}
        disabled={removing.isPending}
        onPress={remove}
      />
    </Row>
  );
}

export function SavedBillers() {
  const { t } = useTranslation('bills');
  const query = useSavedBillers();
  return (
    query.data?.length !== 0 && (
      <BandedCard divided icon="bookmark-outline" title={t('saved.title')}>
        {query.data?.map(saved => (
          <SavedBiller key={saved.id} saved={saved} />
        )) ?? <QueryState compact query={query} />}
      </BandedCard>
    )
  );
}

export function SaveSwitch({ account }) {
  const { t } = useTranslation('bills');
  const saving = useSaveBiller();
  const removing = useRemoveBiller();
  const saved = useSavedBillers().data?.find(
    ({ billerId, consumerNo }) =>
      billerId === account.billerId && consumerNo === account.consumerNo,
  );

  function toggle() {
    if (saving.isPending || removing.isPending) {
      return;
    }
    if (saved) {
      removing.mutate(saved.id);
    } else {
      saving.mutate(account);
    }
  }

  return (
    <Card divided>
      <ListRow
        icon="bookmark-outline"
        title={t('saved.save')}
        control="switch"
        checked={saving.isPending || (saved && !removing.isPending)}
        onPress={toggle}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
