import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space, tones } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useTextScale } from '../hooks/useTextScale';
import { errorMessage } from '../i18n';
import { Icon } from './Icon';
import { LinkButton } from './LinkButton';
import { Row } from './Row';
import { Text } from './Text';

const ICONS = {
  caution: 'alert-outline',
  negative: 'alert-circle-outline',
  positive: 'check-circle-outline',
  neutral: 'information-outline',
};

// About three lines on a small phone. Each letter of an action takes one from every line beside it.
const ROOM = { lines: 3, letters: 100 };

/** `action` is `{label, onPress}`. It stands beside a short message, and beneath a long one. */
export function Notice({
  tone = 'caution',
  icon = ICONS[tone],
  title,
  message,
  action,
  style,
}) {
  const { ink, ground } = tones[tone];
  useAnnouncement(
    tone === 'negative' && [title, message].filter(Boolean).join('. '),
  );
  const letters =
    action && message ? message.length + ROOM.lines * action.label.length : 0;
  const isActionBeneath = letters * useTextScale() > ROOM.letters;
  return (
    <Row
      gap="md"
      role={tone === 'negative' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[ground] }, style]}
    >
      <Icon name={icon} color={ink} />
      <View style={styles.words}>
        {Boolean(title) && (
          <Text variant="strong" color={ink}>
            {title}
          </Text>
        )}
        {Boolean(message) && <Text variant="caption">{message}</Text>}
        {isActionBeneath && <LinkButton style={styles.beneath} {...action} />}
      </View>
      {action && !isActionBeneath && (
        <LinkButton inline style={styles.beside} {...action} />
      )}
    </Row>
  );
}

/** A failed request in words, or nothing while there is no `error`. */
export function ErrorNotice({ error, onRetry, style }) {
  const { t } = useTranslation('common');
  if (!error) {
    return null;
  }
  return (
    <Notice
      tone="negative"
      message={errorMessage(error)}
      action={onRetry && { label: t('retry'), onPress: onRetry }}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  words: { flex: 1 },
  beside: { maxWidth: '32%' },
  beneath: {
    alignSelf: 'flex-start',
    marginTop: -space.xs,
    marginBottom: -space.md,
  },
});
