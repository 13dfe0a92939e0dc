import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as Routes from '../constants/routes.js';
import { space } from '../constants/theme';
import { LinkButton } from './LinkButton';

export function LegalLinks({ children }) {
  const { t } = useTranslation('legal');
  const navigation = useNavigation();
  return (
    <View>
      {children}
      <View style={styles.links}>
        {['terms', 'privacy'].map(name => (
          <LinkButton
            key={name}
            label={t(`titles.${name}`)}
            onPress={() => navigation.navigate(Routes.LegalText, { name })}
          />
        ))}
        <LinkButton
          label={t('titles.about')}
          onPress={() => navigation.navigate(Routes.About)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.xxl,
  },
});
