import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Icon,
  IconButton,
  Logo,
  Row,
  TabHeader,
  Text,
  Touchable,
} from '../../components';
import * as Routes from '../../constants/routes.js';
import { copyText } from '../../device/clipboard';

function UpiId({ link }) {
  const { t } = useTranslation('pay');
  const navigation = useNavigation();
  const words = link?.vpa ?? t('bankAccounts:link.title');
  const press = () =>
    link
      ? copyText(link.vpa)
      : navigation.navigate(Routes.BankAccounts, { startsLinking: true });
  return (
    <Touchable
      accessibilityHint={link ? t('bankAccounts:copyId', link) : undefined}
      onPress={press}
      style={styles.upiId}
    >
      <Text variant="caption" color="dim">
        {link ? t('yourUpiId') : t('noUpiId')}
      </Text>
      <Row gap="xs">
        <Text
          variant="label"
          color={link ? 'white' : 'brass'}
          numberOfLines={1}
          style={styles.words}
        >
          {words}
        </Text>
        <Icon
          name={link ? 'content-copy' : 'chevron-right'}
          size={16}
          color="brass"
        />
      </Row>
    </Touchable>
  );
}

/** `link` is the primary account: null if there is none, and undefined until that is known. */
export function HubHeader({ hasUpi, link }) {
  const { t } = useTranslation('pay');
  const navigation = useNavigation();
  const left = (
    <Row>
      <Logo />
      {hasUpi && link !== undefined ? (
        <UpiId link={link} />
      ) : (
        <Text role="heading" variant="title" color="white">
          {t('common:tabs.Pay')}
        </Text>
      )}
    </Row>
  );
  const right = (
    <>
      {hasUpi && (
        <IconButton
          icon="qrcode"
          label={t('myQr.title')}
          onPress={() => navigation.navigate(Routes.MyQr)}
        />
      )}
      <IconButton
        icon="headset"
        label={t('support')}
        onPress={() => navigation.navigate(Routes.Support)}
      />
    </>
  );
  return <TabHeader radius={0} left={left} right={right} />;
}

const styles = StyleSheet.create({
  upiId: { flex: 1, justifyContent: 'center' },
  words: { flexShrink: 1 },
});
