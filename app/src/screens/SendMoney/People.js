import { findPeople } from '@potli/rules/contacts.js';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { usePayHub } from '../../api/wallet';
import {
  Avatar,
  Band,
  BandedCard,
  ListRow,
  QueryState,
  useBottomSpace,
} from '../../components';
import { PanelItem } from '../../components/PanelItem';
import { RecentPayees } from '../../components/payment';
import { space } from '../../constants/theme';
import { formatPhone, maskPhone } from '../../utils/phone';

const Person = memo(({ name, vpa, phone }) => {
  const navigation = useNavigation();
  return (
    <ListRow
      left={<Avatar light name={name} size={40} />}
      title={name || formatPhone(phone)}
      subtitle={vpa ?? (name && maskPhone(phone))}
      numberOfLines={1}
      onPress={() => navigation.navigate('Amount', { vpa, phone })}
    />
  );
});

function Recent({ searched }) {
  const { t } = useTranslation('sendMoney');
  const payees = usePayHub().data?.payees ?? [];
  if (!searched.trim()) {
    return <RecentPayees payees={payees} />;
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

/** Recent payees, then contacts. Only the rows near the screen are drawn, however many there are. */
export const People = memo(({ contacts, searched, isAddress }) => {
  const { t } = useTranslation('sendMoney');
  const paddingBottom = useBottomSpace();
  const found = findPeople(contacts.data ?? [], searched);
  const showsContacts = found.length > 0 || !isAddress;
  const empty = {
    title: searched ? t('contacts.noMatch') : t('contacts.none'),
    message: t('contacts.typeInstead'),
  };
  return (
    <FlatList
      data={found}
      keyExtractor={({ phone }) => phone}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      windowSize={7}
      ListHeaderComponent={
        <View style={styles.header}>
          <Recent searched={searched} />
          {showsContacts && (
            <Band
              icon="account-multiple-outline"
              title={t('contacts.title')}
              note={found.length}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        showsContacts && (
          <PanelItem isLast>
            <QueryState
              compact
              query={contacts}
              isEmpty={() => true}
              empty={empty}
            />
          </PanelItem>
        )
      }
      renderItem={({ item, index }) => (
        <PanelItem isLast={index === found.length - 1}>
          <Person name={item.name} phone={item.phone} />
        </PanelItem>
      )}
      contentContainerStyle={[styles.list, { paddingBottom }]}
    />
  );
});

const styles = StyleSheet.create({
  list: { paddingTop: space.sm, paddingHorizontal: space.gutter },
  header: { gap: space.md },
});
