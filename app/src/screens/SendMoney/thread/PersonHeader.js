import { vpaLabel } from '@potli/rules/transfers.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Avatar,
  Card,
  Header,
  Icon,
  IconButton,
  ListRow,
  Row,
  Sheet,
  Text,
} from '../../../components';
import * as Routes from '../../../constants/routes.js';
import { copyText } from '../../../device/clipboard';

function Menu({ vpa, name }) {
  const { t } = useTranslation('sendMoney');
  const navigation = useNavigation();
  const [isOpen, setOpen] = useState(false);
  const closingFirst = act => () => {
    setOpen(false);
    act();
  };
  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('thread.more')}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={name}
        subtitle={vpaLabel(vpa)}
        onClose={() => setOpen(false)}
      >
        <Card paper divided>
          <ListRow
            icon="qrcode"
            title={t('pay:myQr.ask')}
            onPress={closingFirst(() =>
              navigation.navigate(Routes.MyQr, { startsAsking: true }),
            )}
          />
          <ListRow
            icon="content-copy"
            title={t('thread.copy')}
            chevron={false}
            onPress={closingFirst(() => copyText(vpa))}
          />
        </Card>
      </Sheet>
    </>
  );
}

export function PersonHeader({ vpa, name }) {
  const { t } = useTranslation('sendMoney');
  // The UPI ID stands in for a name that the bank has not given.
  const isVerified = name !== vpa;
  return (
    <Header right={<Menu vpa={vpa} name={name} />}>
      <Row>
        <Avatar name={name} size={40} ground="brass" />
        <View style={styles.names}>
          <Text role="heading" variant="strong" color="white" numberOfLines={1}>
            {name}
          </Text>
          <Row gap="xs">
            <Text
              variant="caption"
              color="dim"
              numberOfLines={1}
              style={styles.vpa}
            >
              {vpaLabel(vpa)}
            </Text>
            {isVerified && (
              <>
                <Icon name="check-decagram" size={14} color="brass" />
                <Text variant="caption" color="dim">
                  {t('thread.verified')}
                </Text>
              </>
            )}
          </Row>
        </View>
      </Row>
    </Header>
  );
}

const styles = StyleSheet.create({
  names: { flex: 1 },
  vpa: { flexShrink: 1 },
});
