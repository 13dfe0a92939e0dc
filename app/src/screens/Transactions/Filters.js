import { PURPOSES } from '@potli/rules/paymentPurposes.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Chip, ListRow, Row, Sheet } from '../../components';
import { PERIODS } from './periods';

const FILTERS = {
  type: {
    values: [...Object.keys(PURPOSES), 'received', 'refund', 'cashback'],
    label: (t, value) => t(`type.${value}`),
  },
  status: {
    values: ['success', 'pending', 'failed', 'refunded'],
    label: (t, value) => t(`status.${value}`),
  },
  period: {
    values: Object.keys(PERIODS),
    label: (t, value) => t(`period.${value}`),
  },
};

function Filter({ name, chosen, onChoose }) {
  const { t } = useTranslation('transactions');
  const [isOpen, setOpen] = useState(false);
  const { values, label } = FILTERS[name];
  const title = t(`filters.${name}`);

  function choose(value) {
    setOpen(false);
    onChoose(value);
  }

  return (
    <>
      <Chip
        role="button"
        label={chosen ? label(t, chosen) : title}
        endIcon="chevron-down"
        selected={Boolean(chosen)}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title={title} onClose={() => setOpen(false)}>
        <Card divided>
          {[undefined, ...values].map(value => (
            <ListRow
              key={value ?? 'any'}
              title={value ? label(t, value) : t('any')}
              control="radio"
              checked={value === chosen}
              onPress={() => choose(value)}
            />
          ))}
        </Card>
      </Sheet>
    </>
  );
}

export function Filters({ filters, onChange }) {
  return (
    <Row wrap>
      {Object.keys(FILTERS).map(name => (
        <Filter
          key={name}
          name={name}
          chosen={filters[name]}
          onChoose={value => onChange({ ...filters, [name]: value })}
        />
      ))}
    </Row>
  );
}
