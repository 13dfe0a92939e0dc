import { findPeople } from '@potli/rules/contacts.js';
import { vpaLabel } from '@potli/rules/transfers.js';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePayHub } from '../../api/wallet';
import { Avatar, BandedCard, ListRow, SectionTitle } from '../../components';
import { BandedList } from '../../components/BandedList';
import { PeopleStrip } from '../../components/payment';
import * as Routes from '../../constants/routes.js';
import { space } from '../../constants/theme';
import { formatPhone, maskPhone } from '../../utils/phone';

const Person = memo(({ name, vpa, phone }) => {
  const navigation = useNavigation();
  return (
    <ListRow
      left={<Avatar ground="paper" name={name} size={40} />}
      title={name || formatPhone(phone)}
      subtitle={vpa ? vpaLabel(vpa) : name && maskPhone(phone)}
      numberOfLines={1}
      onPress={() => navigation.navigate(Routes.Amount, { vpa, phone })}
    />
  );
});

export function RecentPayees({ searched }) {
  const navigation = useNavigation();
  const { t } = useTranslation('sendMoney');
  const payees = usePayHub().data?.payees ?? [];
  if (!searched.trim()) {
    return (
      payees.length > 0 && (
        <View style={styles.recent}>
          <SectionTitle title={t('recent')} />
          <PeopleStrip
            people={payees}
            onPress={({ vpa }) => navigation.navigate(Routes.Amount, { vpa })}
          />
        </View>
      )
    );
  }
  const found = findPeople(
    payees,
    searched,
    ({ name, vpa }) => `${name.toLowerCase()} ${vpa}`,
  );
  return (
    found.length > 0 && (
      <BandedCard divided icon="history" title={t('recent')}>
        {found.map(payee => (
          <Person key={payee.vpa} {...payee} />
        ))}
      </BandedCard>
    )
  );
}

/** Recent payees, then contacts. */
export const People = memo(({ contacts, searched, isAddress }) => {
  const { t } = useTranslation('sendMoney');
  const found = findPeople(contacts.data ?? [], searched);
  const showsContacts = found.length > 0 || !isAddress;
  const empty = {
    title: searched ? t('contacts.noMatch') : t('contacts.none'),
    message: t('contacts.typeInstead'),
  };
  return (
    <BandedList
      above={<RecentPayees searched={searched} />}
      band={
        showsContacts && {
          icon: 'account-multiple-outline',
          title: t('contacts.title'),
        }
      }
      rows={found}
      keyOf={({ phone }) => phone}
      renderRow={({ name, phone }) => <Person name={name} phone={phone} />}
      query={contacts}
      empty={empty}
    />
  );
});

const styles = StyleSheet.create({ recent: { gap: space.sm } });
