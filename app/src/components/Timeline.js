import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../constants/theme';
import { Disc } from './Disc';
import { Icon } from './Icon';
import { Text } from './Text';

const MARK_SIZE = 24;

const MARKS = {
  done: { ground: 'positive', ink: 'white', icon: 'check-bold' },
  current: { ground: 'navy', ink: 'brass' },
  pending: { ground: 'caution', ink: 'white', icon: 'clock-outline' },
  failed: { ground: 'negative', ink: 'white', icon: 'close-thick' },
};

function Mark({ state, icon }) {
  if (state === 'upcoming') {
    return <Disc size={16} style={styles.upcoming} />;
  }
  const mark = MARKS[state];
  const name = icon ?? mark.icon;
  return (
    <Disc
      size={MARK_SIZE}
      color={mark.ground}
      style={state === 'current' && styles.halo}
    >
      {name ? (
        <Icon name={name} size={15} color={mark.ink} />
      ) : (
        <Disc size={8} color={mark.ink} />
      )}
    </Disc>
  );
}

function Step({ step: { title, detail, time, state, icon, content }, next }) {
  const { t } = useTranslation('common');
  const isTravelled = ['done', 'current'].includes(next?.state);
  const spoken = [title, t(`steps.${state}`), detail, time]
    .filter(Boolean)
    .join(', ');
  return (
    <View
      accessible={!content}
      role="listitem"
      aria-label={spoken}
      style={styles.step}
    >
      <View style={styles.track}>
        <Mark state={state} icon={icon} />
        {next && (
          <View style={[styles.line, isTravelled && styles.travelled]} />
        )}
      </View>
      <View style={[styles.words, next && styles.spaced]}>
        <View style={styles.step}>
          <Text
            variant={state === 'current' ? 'strong' : 'label'}
            color={state === 'upcoming' ? 'quiet' : 'navy'}
            style={styles.words}
          >
            {title}
          </Text>
          {Boolean(time) && (
            <Text variant="caption" color="quiet" align="right">
              {time}
            </Text>
          )}
        </View>
        {Boolean(detail) && (
          <Text variant="caption" color="quiet">
            {detail}
          </Text>
        )}
        {content}
      </View>
    </View>
  );
}

/** Each step is `{title, detail, time, icon, state, content}`; a state is done, current, upcoming, pending or failed. */
export function Timeline({ steps }) {
  return (
    <View role="list">
      {steps.map((step, index) => (
        <Step key={index} step={step} next={steps[index + 1]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: space.md },
  track: { width: MARK_SIZE, alignItems: 'center' },
  upcoming: {
    marginVertical: space.xs,
    borderWidth: 1,
    borderColor: colors.quiet,
  },
  halo: { boxShadow: `0 0 0 4px ${colors.hairline}` },
  line: { flex: 1, width: 2, backgroundColor: colors.hairline },
  travelled: { backgroundColor: colors.positive },
  words: { flex: 1 },
  spaced: { paddingBottom: space.md },
});
