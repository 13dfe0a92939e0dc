import { useTranslation } from 'react-i18next';
import { Card, Timeline } from '../../components';
import { formatShortDate, formatTime } from '../../utils/dates';

const moment = time => `${formatShortDate(time)}, ${formatTime(time)}`;

function stepsOf(
  t,
  { status, createdAt, acceptedAt, endedAt, answerDueOn, isOverdue },
) {
  const step = (name, state, time) => ({
    title: t(`steps.${name}`),
    state,
    time,
  });
  const current = (name, since) => ({
    ...step(
      name,
      'current',
      t('steps.since', { date: formatShortDate(since) }),
    ),
    detail: isOverdue ? t('steps.takeItFurther') : t('steps.nothingToDo'),
  });
  const answer = step(
    'answer',
    'upcoming',
    t('steps.by', { date: formatShortDate(answerDueOn) }),
  );
  const lastSteps = {
    sending: () => [current('sending', createdAt), answer],
    open: () => [current('checking', acceptedAt), answer],
    closed: () => [step('closed', 'done', moment(endedAt))],
    refused: () => [step('refused', 'failed', moment(endedAt))],
  };
  return [
    step('raised', 'done', moment(createdAt)),
    ...(acceptedAt ? [step('accepted', 'done', moment(acceptedAt))] : []),
    ...lastSteps[status](),
  ];
}

export function Progress({ complaint }) {
  const { t } = useTranslation('complaints');
  return (
    <Card paper>
      <Timeline steps={stepsOf(t, complaint)} />
    </Card>
  );
}
