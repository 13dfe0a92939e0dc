import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, space } from '../constants/theme';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

/** The room to leave above the highest content, for the status bar. */
export const useTopSpace = () => Math.max(useSafeAreaInsets().top, space.sm);

function HeaderGround({ radius, children }) {
  const shape = {
    paddingTop: useTopSpace(),
    borderBottomLeftRadius: radius,
    borderBottomRightRadius: radius,
  };
  return <View style={[styles.ground, shape]}>{children}</View>;
}

export const BackButton = memo(({ variant = 'paper', onPress }) => {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-left"
      variant={variant}
      label={t('back')}
      onPress={onPress ?? navigation.goBack}
    />
  );
});

/** `children` take the title's place, and `left` the back button's. `back={false}` leaves that out. */
export function Header({ title, left, right, back = true, onBack, children }) {
  return (
    <HeaderGround radius={radii.card}>
      <Row gap="xs" style={styles.bar}>
        <View style={styles.side}>
          {left ?? (back && <BackButton onPress={onBack} />)}
        </View>
        <View style={styles.middle}>
          {children ?? (
            <Text
              role="heading"
              variant="heading"
              color="white"
              align="center"
              numberOfLines={1}
            >
              {title}
            </Text>
          )}
        </View>
        {(right || !children) && <View style={styles.side}>{right}</View>}
      </Row>
    </HeaderGround>
  );
}

/** The deep header of a tab: `title` or `left`, the buttons at the `right`, and `children` beneath. */
export function TabHeader({
  title,
  left,
  right,
  radius = radii.tabHeader,
  children,
}) {
  return (
    <HeaderGround radius={radius}>
      <Row style={[styles.bar, styles.tabBar]}>
        <View style={styles.middle}>
          {left ?? (
            <Text
              role="heading"
              variant="title"
              color="white"
              numberOfLines={1}
            >
              {title}
            </Text>
          )}
        </View>
        <View style={styles.side}>{right}</View>
      </Row>
      {children && <View style={styles.beneath}>{children}</View>}
    </HeaderGround>
  );
}

const styles = StyleSheet.create({
  ground: { paddingBottom: space.sm, backgroundColor: colors.navy },
  bar: { minHeight: sizes.touch, paddingHorizontal: space.md },
  tabBar: { paddingLeft: space.gutter },
  side: { flexDirection: 'row', alignItems: 'center', minWidth: sizes.touch },
  middle: { flex: 1 },
  beneath: {
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
  },
});
