import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { Avatar, SectionTitle, Text, Touchable } from '..';

export function RecentPayees({ payees }) {
  const { t } = useTranslation('sendMoney');
  const navigation = useNavigation();
  if (!payees?.length) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionTitle title={t('recent')} />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.payees}
      >
        {payees.map(({ vpa, name }) => (
          <Touchable
            key={vpa}
            accessibilityHint={t('title')}
            onPress={() => navigation.navigate('Amount', { vpa })}
            style={styles.payee}
          >
            <Avatar name={name} />
            <Text
              variant="caption"
              weight="medium"
              align="center"
              numberOfLines={2}
            >
              {name}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  strip: { marginHorizontal: -space.gutter },
  payees: { gap: space.xs, paddingHorizontal: space.md },
  payee: { width: 72, alignItems: 'center', gap: space.xs },
});
