import { writeUpiLink } from '@potli/rules/upiLink.js';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMe } from '../../api/account';
import { usePayHub } from '../../api/wallet';
import {
  Avatar,
  Button,
  Card,
  Hint,
  LinkButton,
  ListRow,
  QueryState,
  Screen,
  Skeleton,
  Text,
} from '../../components';
import { LinkAccountSheet } from '../../components/payment';
import { QrCode } from '../../components/QrCode';
import * as Routes from '../../constants/routes.js';
import { space } from '../../constants/theme';
import { copyText } from '../../device/clipboard';
import { sharePicture } from '../../device/sharePicture';
import { accountLabel } from '../../utils/payments';

function QrCard({ vpa, ref }) {
  const { t } = useTranslation('pay');
  const name = useMe().data?.name ?? '';
  return (
    <Card paper ref={ref} collapsable={false} style={styles.card}>
      <Avatar name={name} />
      <Text variant="heading" align="center">
        {name}
      </Text>
      <QrCode
        text={writeUpiLink({ vpa, name })}
        size={272}
        label={t('myQr.picture', { vpa })}
      />
      <LinkButton
        inline
        icon="content-copy"
        label={vpa}
        spokenLabel={t('bankAccounts:copyId', { vpa })}
        onPress={() => copyText(vpa)}
      />
      <Hint>{t('myQr.hint')}</Hint>
    </Card>
  );
}

export function MyQrScreen({ navigation }) {
  const { t } = useTranslation('pay');
  const hub = usePayHub();
  const card = useRef(null);
  const [isLinking, setLinking] = useState(false);
  const link = hub.data?.bankLink;
  const share = () =>
    sharePicture(card, {
      filename: 'potli-qr',
      message: t('myQr.message', link),
    });
  return (
    <Screen
      title={t('myQr.title')}
      savedAt={hub.dataUpdatedAt}
      footer={
        link && (
          <Button
            icon="share-variant-outline"
            label={t('myQr.share')}
            onPress={share}
          />
        )
      }
    >
      <QueryState
        query={hub}
        skeleton={<Skeleton height={460} radius="card" />}
        isEmpty={() => !link}
        empty={{
          icon: 'qrcode',
          title: t('bankAccounts:empty.title'),
          message: t('bankAccounts:empty.message'),
          action: {
            label: t('bankAccounts:link.title'),
            needsNetwork: true,
            onPress: () => setLinking(true),
          },
        }}
      >
        {() => (
          <>
            <QrCard ref={card} vpa={link.vpa} />
            <Card divided>
              <ListRow
                icon="bank-outline"
                iconTile
                title={accountLabel(link)}
                subtitle={t('myQr.account')}
                onPress={() => navigation.navigate(Routes.BankAccounts)}
              />
            </Card>
            <Hint>{t('transactions:otherApps')}</Hint>
          </>
        )}
      </QueryState>
      <LinkAccountSheet visible={isLinking} onClose={() => setLinking(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: space.xxl },
});
