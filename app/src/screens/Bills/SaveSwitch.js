import { useTranslation } from 'react-i18next';
import {
  useRemoveBiller,
  useSaveBiller,
  useSavedBillers,
} from '../../api/bills';
import { Card, ListRow } from '../../components';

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
