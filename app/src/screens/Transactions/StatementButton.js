import { daysOfMonth } from '@potli/rules/months.js';
import { addMonths } from '@potli/rules/time.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaveDownload } from '../../api/files';
import { statementFile } from '../../api/history';
import { Button, Card, ListRow, Sheet } from '../../components';
import { monthName } from './periods';

const MONTH_COUNTS = [1, 3, 12];

/** Saves the statement of a period that ends with `month`. */
export function StatementButton({ month }) {
  const { t } = useTranslation('transactions');
  const [isOpen, setOpen] = useState(false);
  const saving = useSaveDownload();

  function saveFrom(first) {
    setOpen(false);
    saving.mutate(
      statementFile({
        from: daysOfMonth(first).from,
        to: daysOfMonth(month).to,
      }),
    );
  }

  return (
    <>
      <Button
        needsNetwork
        icon="tray-arrow-down"
        label={t('statement.download')}
        loading={saving.isPending}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={t('statement.download')}
        subtitle={t('statement.format')}
        onClose={() => setOpen(false)}
      >
        <Card paper divided>
          {MONTH_COUNTS.map(count => {
            const first = addMonths(month, 1 - count);
            return (
              <ListRow
                key={count}
                icon="calendar-month-outline"
                title={t('statement.months', { count })}
                subtitle={[...new Set([first, month])]
                  .map(monthName)
                  .join(' – ')}
                onPress={() => saveFrom(first)}
              />
            );
          })}
        </Card>
      </Sheet>
    </>
  );
}
