import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../constants/theme';
import { Disc } from './Disc';
import { useBottomSpace } from './Footer';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

function Tab({ label, icon, selected, onPress }) {
  return (
    <Touchable
      role="tab"
      label={label}
      aria-selected={selected}
      onPress={onPress}
      style={styles.tab}
    >
      <Disc size={36} color={selected ? 'brass' : 'night'}>
        <Icon
          name={selected ? icon : `${icon}-outline`}
          color={selected ? 'night' : 'dim'}
        />
      </Disc>
      <Text
        variant="caption"
        weight={selected ? 'bold' : 'medium'}
        color={selected ? 'brass' : 'dim'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, descriptors, navigation }) {
  const { t } = useTranslation('common');
  const marginBottom = useBottomSpace();

  function open({ key, name }) {
    const event = navigation.emit({
      type: 'tabPress',
      target: key,
      canPreventDefault: true,
    });
    if (!event.defaultPrevented) {
      navigation.navigate(name);
    }
  }

  return (
    <View role="tablist" style={[styles.bar, { marginBottom }]}>
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          label={t(`tabs.${route.name}`)}
          icon={descriptors[route.key].options.icon}
          selected={index === state.index}
          onPress={() => open(route)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    marginTop: space.xs,
    marginHorizontal: space.gutter,
    paddingHorizontal: space.sm,
    borderRadius: radii.round,
    backgroundColor: colors.night,
  },
  tab: {
    flex: 1,
    minHeight: 68,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
