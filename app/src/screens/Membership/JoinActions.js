import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useJoin, usePlans, useRestore } from '../../api/membership';
import {
  Button,
  Chip,
  ErrorNotice,
  Hint,
  LinkButton,
  Notice,
  QueryState,
  Row,
} from '../../components';
import { billing } from '../../device/billing';
import { useIsOnline } from '../../hooks/useIsOnline';
import { showToast } from '../../utils/alerts';

function Offer({ plans, join }) {
  const { t } = useTranslation('membership');
  const [planId, setPlanId] = useState(null);
  const plan = plans.find(({ id }) => id === planId) ?? plans[0];
  const priceOf = ({ priceP, months }) => t('price', { priceP, count: months });
  return (
    <>
      {plans.length > 1 && (
        <Row wrap role="radiogroup">
          {plans.map(one => (
            <Chip
              key={one.id}
              label={priceOf(one)}
              selected={one === plan}
              onPress={() => setPlanId(one.id)}
            />
          ))}
        </Row>
      )}
      <Hint>{t('terms')}</Hint>
      <Button
        label={t('join')}
        detail={priceOf(plan)}
        loading={join.isPending}
        needsNetwork
        onPress={() => join.mutate(plan.id)}
      />
    </>
  );
}

function JoinProblem({ error }) {
  const { t } = useTranslation('membership');
  if (error?.code === 'purchasePending') {
    return <Notice icon="clock-outline" message={t('pending')} />;
  }
  if (error?.isPaid && !error.isRefusal) {
    return <Notice message={t('unconfirmed')} />;
  }
  return <ErrorNotice error={error} />;
}

export function JoinActions() {
  const { t } = useTranslation('membership');
  const isOnline = useIsOnline();
  const plans = usePlans();
  const join = useJoin();
  const restore = useRestore();
  const sayIfNone = membership =>
    membership?.isMember || showToast(t('nothingToRestore'));

  if (!billing()) {
    return <Notice tone="neutral" message={t('noBilling')} />;
  }
  return (
    <>
      <JoinProblem error={join.error} />
      <QueryState query={plans} compact empty={{ title: t('unavailable') }}>
        {offered => <Offer plans={offered} join={join} />}
      </QueryState>
      <LinkButton
        label={t('restore')}
        disabled={!isOnline || restore.isPending || join.isPending}
        onPress={() => restore.mutate(undefined, { onSuccess: sayIfNone })}
      />
    </>
  );
}
