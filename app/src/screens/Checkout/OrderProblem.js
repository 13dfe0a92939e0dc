import { fullTitle } from '@potli/rules/titles.js';
import { useTranslation } from 'react-i18next';
import { ErrorNotice, Notice } from '../../components';

/** Why the last try at `placing` an order failed. One that got no answer can be sent again as it was. */
export function OrderProblem({ placing: { error, variables, mutate } }) {
  const { t } = useTranslation('checkout');
  if (error?.code === 'soldOut') {
    const titles = variables.lines
      .filter(line => error.productIds.includes(line.productId))
      .map(line => fullTitle(line.product))
      .join('; ');
    return (
      <Notice
        title={t('soldOut.title')}
        message={t('soldOut.message', { titles })}
      />
    );
  }
  if (error?.code === 'totalChanged') {
    return (
      <Notice
        title={t('errors.totalChanged')}
        message={t('totalWas', variables.request)}
      />
    );
  }
  return (
    <ErrorNotice
      error={error}
      onRetry={error?.isRefusal ? undefined : () => mutate(variables)}
    />
  );
}
