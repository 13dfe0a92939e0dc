import { istDay } from '@potli/rules/time.js';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Hint, Notice, Text } from '../../components';
import { colors, radii, space } from '../../constants/theme';
import { formatDay, formatTime } from '../../utils/dates';

function Bubble({ message: { from, agent, text, refundP, at } }) {
  const { t } = useTranslation('support');
  const isMine = from === 'user';
  if (refundP) {
    return (
      <Notice
        tone="positive"
        icon="cash-refund"
        title={t('chat.refunded', { refundP })}
        message={`${t('guarantee.name')} · ${formatTime(at)}`}
      />
    );
  }
  return (
    <View
      accessible
      style={[styles.bubble, isMine ? styles.mine : styles.theirs]}
    >
      {!isMine && (
        <Text variant="caption" weight="bold" color="link">
          {[agent, t('chat.team')].filter(Boolean).join(' · ')}
        </Text>
      )}
      <Text selectable color={isMine ? 'white' : 'navy'}>
        {text}
      </Text>
      <Text variant="caption" color={isMine ? 'dim' : 'quiet'} align="right">
        {formatTime(at)}
      </Text>
    </View>
  );
}

export const Messages = ({ messages }) =>
  messages.map((message, index) => {
    const startsDay =
      index === 0 || istDay(message.at) !== istDay(messages[index - 1].at);
    return (
      <Fragment key={index}>
        {startsDay && <Hint>{formatDay(message.at)}</Hint>}
        <Bubble message={message} />
      </Fragment>
    );
  });

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '84%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radii.card,
  },
  mine: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: space.xs,
    backgroundColor: colors.navy,
  },
  theirs: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: space.xs,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.paper,
  },
});
