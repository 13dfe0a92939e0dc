import { findPeople } from '@potli/rules/contacts.js';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Avatar, EmptyState, ListRow, Screen } from '../../components';
import { BandedList } from '../../components/BandedList';
import { PickerScreen } from '../../components/PickerScreen';
import * as Routes from '../../constants/routes.js';
import { useContacts } from '../../hooks/useContacts';
import { formatPhone } from '../../utils/phone';

export function ContactsScreen({ navigation }) {
  const { t } = useTranslation('recharge');
  const { isAllowed, query } = useContacts();

  if (isAllowed === false) {
    return (
      <Screen title={t('contacts.pick')}>
        <EmptyState
          icon="account-off-outline"
          title={t('sendMoney:contactsOff.title')}
          message={t('contacts.off')}
          action={{
            label: t('sendMoney:openSettings'),
            onPress: () => Linking.openSettings(),
          }}
        />
      </Screen>
    );
  }

  const rowOf = ({ name, phone }) => (
    <ListRow
      left={<Avatar ground="paper" name={name} size={40} />}
      title={name || formatPhone(phone)}
      subtitle={name && formatPhone(phone)}
      numberOfLines={1}
      onPress={() =>
        navigation.replace(Routes.RechargePlans, {
          service: 'mobile',
          number: phone,
        })
      }
    />
  );
  const empty = { title: t('contacts.none'), message: t('contacts.noneHint') };
  return (
    <PickerScreen title={t('contacts.pick')} searchLabel={t('contacts.search')}>
      {searched => (
        <BandedList
          band={{
            icon: 'account-multiple-outline',
            title: t('sendMoney:contacts.title'),
          }}
          rows={findPeople(query.data ?? [], searched)}
          keyOf={({ phone }) => phone}
          renderRow={rowOf}
          query={query}
          empty={empty}
        />
      )}
    </PickerScreen>
  );
}
