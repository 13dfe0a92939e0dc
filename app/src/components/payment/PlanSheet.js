import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { emiFacts } from '../../utils/payments';
import { Card, Hint, ListRow, Sheet } from '..';
import { Segments } from '../Segments';

/** Each issuer has its own rates. It opens on the bank of the plan or the card already chosen. */
export function PlanSheet({ choice, onPick, ...sheet }) {
  const { t } = useTranslation('payment');
  const { plans, plan: chosen, card } = choice;
  const names = new Map(plans.map(plan => [plan.issuer, plan.issuerName]));
  const [wanted, setIssuer] = useState(chosen?.issuer ?? card?.issuer);
  const issuer = names.has(wanted) ? wanted : plans[0]?.issuer;
  return (
    <Sheet
      {...sheet}
      title={t('picker.choosePlan')}
      subtitle={
        names.size > 1
          ? t('emi.whichBank')
          : t('emi.onlyBank', { bank: names.get(issuer) })
      }
    >
      {names.size > 1 && (
        <Segments
          choices={[...names.keys()]}
          chosen={issuer}
          labelOf={id => names.get(id)}
          onChoose={setIssuer}
        />
      )}
      <Card paper divided>
        {plans
          .filter(plan => plan.issuer === issuer)
          .map(plan => (
            <ListRow
              key={plan.months}
              title={t('emi.plan', emiFacts(plan))}
              subtitle={t('emi.cost', emiFacts(plan))}
              control="radio"
              checked={plan === chosen}
              onPress={() =>
                onPick({ emiIssuer: issuer, emiMonths: plan.months })
              }
            />
          ))}
      </Card>
      <Hint>{t('emi.terms', { amountP: choice.restP })}</Hint>
    </Sheet>
  );
}
