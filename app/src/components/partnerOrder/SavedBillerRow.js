import { isOverdue } from '@potli/rules/bills.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BILL_ICONS } from '../../constants/billIcons';
import * as Routes from '../../constants/routes.js';
import { formatShortDate } from '../../utils/dates';
import { ListRow } from '..';

function dueLine(t, due) {
  const facts = { dueP: due.dueP, date: formatShortDate(due.dueDate) };
  return isOverdue(due, new Date())
    ? { subtitle: t('saved.wasDue', facts), subtitleColor: 'negative' }
    : { subtitle: t('saved.due', facts), subtitleColor: 'caution' };
}

/** Opens a saved biller's bill, and says what is due if anything is. Takes a ListRow's props too. */
export function SavedBillerRow({ saved: { biller, consumerNo, due }, ...row }) {
  const { t } = useTranslation('bills');
  const navigation = useNavigation();
  return (
    <ListRow
      icon={BILL_ICONS[biller.category]}
      iconTile
      title={`${biller.name}\n${consumerNo}`}
      {...(due && dueLine(t, due))}
      onPress={() =>
        navigation.navigate(Routes.PayBill, { biller, consumerNo })
      }
      {...row}
    />
  );
}
