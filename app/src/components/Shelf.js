import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';
import { SectionTitle } from './SectionTitle';
import { Text } from './Text';

/** A titled part of a storefront page. `badge` sits beside the title. */
export function Shelf({ title, subtitle, badge, onSeeAll, children }) {
  const { t } = useTranslation('product');
  const seeAll = onSeeAll && {
    label: t('common:seeAll'),
    spokenLabel: t('seeAllOf', { title }),
    onPress: onSeeAll,
  };
  return (
    <View role="group" aria-label={title} style={styles.shelf}>
      <View>
        <SectionTitle title={title} action={seeAll}>
          {badge}
        </SectionTitle>
        {Boolean(subtitle) && (
          <Text
            variant="caption"
            color="quiet"
            numberOfLines={1}
            style={styles.subtitle}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  shelf: { gap: space.md, paddingTop: space.xs },
  subtitle: { maxWidth: '80%' },
});
