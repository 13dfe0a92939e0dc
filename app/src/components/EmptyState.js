import { StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';
import { Button } from './Button';
import { Disc } from './Disc';
import { Icon } from './Icon';
import { LinkButton } from './LinkButton';
import { Text } from './Text';

function Picture({ icon }) {
  return (
    <Disc size={144} color="well" style={styles.picture}>
      <Disc size={88} color="navy">
        <Icon name={icon} size={44} color="brass" />
      </Disc>
    </Disc>
  );
}

/** `action` is a Button's props. `compact` fits inside a card. */
export function EmptyState({
  icon,
  title,
  message,
  action,
  compact,
  children,
}) {
  return (
    <View style={compact ? styles.compact : styles.full}>
      {icon &&
        (compact ? (
          <Icon name={icon} size={28} color="quiet" />
        ) : (
          <Picture icon={icon} />
        ))}
      <Text role="heading" variant={compact ? 'label' : 'title'} align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text
          variant={compact ? 'caption' : 'body'}
          color="quiet"
          align="center"
        >
          {message}
        </Text>
      )}
      {action &&
        (compact ? (
          <LinkButton {...action} />
        ) : (
          <Button style={styles.action} {...action} />
        ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  full: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xxl,
  },
  compact: { alignItems: 'center', gap: space.xs, paddingVertical: space.lg },
  picture: { marginBottom: space.md },
  action: { minWidth: 220, maxWidth: '100%', marginTop: space.lg },
});
