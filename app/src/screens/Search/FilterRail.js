import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Disc, Text, Touchable } from '../../components';
import { colors, sizes, space } from '../../constants/theme';

export function FilterRail({ sections, open, onOpen }) {
  const { t } = useTranslation('search');
  return (
    <ScrollView role="tablist" style={styles.rail}>
      {sections.map(({ key, title, chosen }) => (
        <Touchable
          key={key}
          role="tab"
          label={
            chosen.length > 0
              ? `${title}, ${t('filters.chosen', { chosen: chosen.length })}`
              : title
          }
          aria-selected={key === open}
          onPress={() => onOpen(key)}
          style={[styles.tab, key === open && styles.open]}
        >
          <Text
            variant={key === open ? 'strong' : 'label'}
            numberOfLines={title.includes(' ') ? 3 : 1}
            adjustsFontSizeToFit
            style={styles.title}
          >
            {title}
          </Text>
          {chosen.length > 0 && (
            <Disc size={22} color="navy">
              <Text
                variant="caption"
                weight="bold"
                color="brass"
                allowFontScaling={false}
              >
                {chosen.length}
              </Text>
            </Disc>
          )}
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rail: {
    flexGrow: 0,
    flexShrink: 0,
    width: '35%',
    backgroundColor: colors.well,
  },
  tab: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderLeftWidth: space.xs,
    borderLeftColor: colors.well,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  open: { borderLeftColor: colors.navy, backgroundColor: colors.paper },
  title: { flex: 1 },
});
