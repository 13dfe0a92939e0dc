import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRemoveBiller, useSavedBillers } from '../../api/bills';
import { BandedCard, IconButton, QueryState, Row } from '../../components';
import { SavedBillerRow } from '../../components/partnerOrder';
import { confirm } from '../../utils/alerts';

function SavedBiller({ saved }) {
  const { t } = useTranslation('bills');
  const { id, biller, consumerNo } = saved;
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
      <SavedBillerRow saved={saved} chevron={false} style={styles.fill} />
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

const styles = StyleSheet.create({ fill: { flex: 1 } });
