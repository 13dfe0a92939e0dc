import { GALLERY_LIMIT_P } from '@potli/rules/transfers.js';
import { writeUpiLink } from '@potli/rules/upiLink.js';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMe } from '../../api/account';
import { usePayHub } from '../../api/wallet';
import {
  Amount,
  Avatar,
  Button,
  Card,
  Hint,
  LinkButton,
  ListRow,
  Notice,
  QueryState,
  Row,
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
import { AskSheet } from './AskSheet';

function QrCard({ vpa, asked, ref }) {
  const { t } = useTranslation('pay');
  const name = useMe().data?.name ?? '';
  return (
    <Card paper ref={ref} collapsable={false} style={styles.card}>
      {!asked && <Avatar name={name} />}
      <Text variant="heading" align="center">
        {name}
      </Text>
      {asked && <Amount variant="hero" amountP={asked.amountP} />}
      {Boolean(asked?.note) && <Text align="center">{asked.note}</Text>}
      <QrCode
        text={writeUpiLink({ vpa, name, ...asked })}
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

export function MyQrScreen({ navigation, route }) {
  const { t } = useTranslation('pay');
  const hub = usePayHub();
  const card = useRef(null);
  const [isLinking, setLinking] = useState(false);
  const [isAsking, setAsking] = useState(Boolean(route.params?.startsAsking));
  const [asked, setAsked] = useState(null);
  const link = hub.data?.bankLink;
  const share = () =>
    sharePicture(card, {
      filename: 'potli-qr',
      message: asked
        ? t('myQr.askMessage', { ...link, ...asked })
        : t('myQr.message', link),
    });

  function ask(wanted) {
    setAsked(wanted);
    setAsking(false);
  }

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
            <QrCard ref={card} vpa={link.vpa} asked={asked} />
            <Row gap="xxl" style={styles.actions}>
              <LinkButton
                icon="currency-inr"
                label={asked ? t('common:change') : t('myQr.ask')}
                onPress={() => setAsking(true)}
              />
              {asked && (
                <LinkButton
                  label={t('myQr.noAmount')}
                  onPress={() => ask(null)}
                />
              )}
            </Row>
            {asked?.amountP > GALLERY_LIMIT_P && (
              <Notice
                tone="neutral"
                message={t('myQr.aboveGallery', { amountP: GALLERY_LIMIT_P })}
              />
            )}
            <Card divided>
              <ListRow
                icon="bank-outline"
                iconTile
                title={accountLabel(link)}
                subtitle={t('myQr.account')}
                onPress={() => navigation.navigate(Routes.BankAccounts)}
              />
            </Card>
            {isAsking && (
              <AskSheet
                asked={asked}
                onAsk={ask}
                onClose={() => setAsking(false)}
              />
            )}
          </>
        )}
      </QueryState>
      <LinkAccountSheet visible={isLinking} onClose={() => setLinking(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: space.xxl },
  actions: { justifyContent: 'center', marginVertical: -space.sm },
});
