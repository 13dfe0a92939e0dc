import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, Row, Text } from '../../components';
import { sizes, space } from '../../constants/theme';
import { copyText } from '../../device/clipboard';

export function Detail({ label, value, remark, children }) {
  return (
    <Row style={styles.detail}>
      <Text color="quiet">{label}</Text>
      <View style={styles.value}>
        <Text variant="label" align="right">
          {value}
        </Text>
        {Boolean(remark) && (
          <Text variant="caption" color="quiet" align="right">
            {remark}
          </Text>
        )}
      </View>
      {children}
    </Row>
  );
}

export function Reference({ label, value }) {
  const { t } = useTranslation('payment');
  return (
    <Detail label={label} value={value}>
      <IconButton
        icon="content-copy"
        variant="plain"
        color="link"
        size={32}
        label={t('details.copyRef')}
        onPress={() => copyText(value)}
        style={styles.copy}
      />
    </Detail>
  );
}

const styles = StyleSheet.create({
  detail: { minHeight: sizes.touch, paddingVertical: space.sm },
  value: { flex: 1 },
  copy: { margin: -space.md },
});
