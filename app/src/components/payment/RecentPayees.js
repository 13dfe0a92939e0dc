import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import * as Routes from '../../constants/routes.js';
import { space } from '../../constants/theme';
import { Avatar, SectionTitle, Text, Touchable } from '..';

const LINE = { variant: 'caption', align: 'center', numberOfLines: 1 };

function PayeeName({ name }) {
  const [first, ...rest] = name.split(' ');
  return (
    <View style={styles.name}>
      <Text weight="medium" {...LINE}>
        {first}
      </Text>
      <Text color="quiet" {...LINE}>
        {rest.join(' ')}
      </Text>
    </View>
  );
}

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
            onPress={() => navigation.navigate(Routes.Amount, { vpa })}
            style={styles.payee}
          >
            <Avatar name={name} />
            <PayeeName name={name} />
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
  name: { alignSelf: 'stretch' },
  payee: { width: 72, alignItems: 'center', gap: space.xs },
});
