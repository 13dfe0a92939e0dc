import { addressIn } from '@potli/rules/transfers.js';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, ScrollView, StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  IconButton,
  ListRow,
  Notice,
  Screen,
  SearchField,
} from '../../components';
import * as Routes from '../../constants/routes.js';
import { space } from '../../constants/theme';
import { useContacts } from '../../hooks/useContacts';
import { formatPhone } from '../../utils/phone';
import { People } from './People';

function ContactsOff() {
  const { t } = useTranslation('sendMoney');
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.block}
    >
      <Notice
        tone="neutral"
        icon="account-off-outline"
        title={t('contactsOff.title')}
        message={t('contactsOff.message')}
        action={{
          label: t('openSettings'),
          onPress: () => Linking.openSettings(),
        }}
      />
    </ScrollView>
  );
}

export function SendMoneyScreen({ navigation }) {
  const { t } = useTranslation('sendMoney');
  const { isAllowed, query } = useContacts();
  const [typed, setTyped] = useState('');
  const [refusedText, setRefusedText] = useState(null);
  const address = addressIn(typed);
  const searched = useDeferredValue(address?.phone ?? typed);
  const proceed = () =>
    address
      ? navigation.navigate(Routes.Amount, address)
      : setRefusedText(typed);
  const isMeantAsUpiId = !isAllowed || typed.includes('@');

  return (
    <Screen
      title={t('title')}
      right={
        <IconButton
          icon="qrcode-scan"
          label={t('scan:title')}
          onPress={() => navigation.navigate(Routes.Scan)}
        />
      }
      scroll={false}
      footer={
        !isAllowed && (
          <Button needsNetwork label={t('common:continue')} onPress={proceed} />
        )
      }
    >
      <View style={styles.block}>
        <SearchField
          label={isAllowed ? t('anyone') : t('upiId')}
          icon={isAllowed ? 'magnify' : 'at'}
          hint={t('hint')}
          error={
            isMeantAsUpiId &&
            refusedText === typed &&
            t('common:errors.badPayee')
          }
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={proceed}
          inputMode="email"
          enterKeyHint="go"
        />
        {isAllowed && address && (
          <Card paper divided>
            <ListRow
              icon="send-outline"
              title={t('payName', {
                name:
                  address.vpa ?? address.number ?? formatPhone(address.phone),
              })}
              subtitle={t('nameFirst')}
              onPress={proceed}
            />
          </Card>
        )}
      </View>
      {isAllowed && (
        <People
          contacts={query}
          searched={searched}
          isAddress={Boolean(address)}
        />
      )}
      {isAllowed === false && <ContactsOff />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  block: {
    gap: space.md,
    paddingTop: space.md,
    paddingBottom: space.xs,
    paddingHorizontal: space.gutter,
  },
});
