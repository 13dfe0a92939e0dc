import { PLAN_KINDS } from '@potli/rules/recharge.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlans } from '../../api/recharge';
import { QueryState, Screen, SkeletonRows } from '../../components';
import { Segments } from '../../components/Segments';
import * as Routes from '../../constants/routes.js';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { OperatorSheet } from './OperatorSheet';
import { PlanCard } from './PlanCard';
import { Subscriber } from './Subscriber';

function PlansByKind({ plans, onChoose }) {
  const { t } = useTranslation('recharge');
  const [picked, pick] = useState();
  const kinds = PLAN_KINDS.filter(each =>
    plans.some(plan => plan.kind === each),
  );
  const kind = kinds.includes(picked) ? picked : kinds[0];
  return (
    <>
      <Segments
        choices={kinds}
        chosen={kind}
        labelOf={each => t(`kinds.${each}`)}
        onChoose={pick}
      />
      {plans
        .filter(plan => plan.kind === kind)
        .map(plan => (
          <PlanCard key={plan.id} plan={plan} onPress={() => onChoose(plan)} />
        ))}
    </>
  );
}

export function PlansScreen({ navigation, route: { params } }) {
  const { t } = useTranslation('recharge');
  const query = usePlans(params);
  useRefetchOnFocus(query);
  const [isChoosing, setChoosing] = useState(false);
  const { service, number, operator, circle } = { ...params, ...query.data };
  const changeOperator = {
    label: t('common:change'),
    spokenLabel: t('changeOperator'),
    onPress: () => setChoosing(true),
  };
  const choose = plan =>
    navigation.navigate(Routes.PayRecharge, { number, operator, plan });

  return (
    <Screen title={t('plans.title')}>
      <Subscriber
        service={service}
        number={number}
        operator={operator}
        circle={circle}
        action={changeOperator}
      />
      <QueryState
        query={query}
        skeleton={<SkeletonRows count={5} height={96} />}
        empty={{
          icon: 'sim-off-outline',
          title: t('plans.none'),
          message: t('plans.noneHint'),
        }}
      >
        {({ items }) => <PlansByKind plans={items} onChoose={choose} />}
      </QueryState>
      <OperatorSheet
        visible={isChoosing}
        service={service}
        chosen={params.operator}
        onChoose={chosen => navigation.setParams({ operator: chosen })}
        onClose={() => setChoosing(false)}
      />
    </Screen>
  );
}
