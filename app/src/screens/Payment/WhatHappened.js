import { istDay } from '@potli/rules/time.js';
import { useTranslation } from 'react-i18next';
import { BandedCard, Timeline } from '../../components';
import { formatShortDate, formatTime } from '../../utils/dates';

const FAILURES = ['declined', 'timedOut', 'reversing'];
const AWAITED = {
  pending: 'answer',
  timedOut: 'answer',
  reversing: 'return',
  paidLate: 'return',
};

export function WhatHappened({ payment: { history, stage, createdAt } }) {
  const { t } = useTranslation('payment');
  const steps = history.map(step => ({
    title: t(`steps.${step.stage}`),
    time:
      istDay(step.at) === istDay(createdAt)
        ? formatTime(step.at)
        : formatShortDate(step.at),
    state: FAILURES.includes(step.stage) ? 'failed' : 'done',
  }));
  if (AWAITED[stage]) {
    steps.push({ title: t(`awaited.${AWAITED[stage]}`), state: 'pending' });
  }
  return (
    <BandedCard icon="history" title={t('whatHappened')}>
      <Timeline steps={steps} />
    </BandedCard>
  );
}
