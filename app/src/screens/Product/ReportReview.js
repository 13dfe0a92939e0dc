import { REPORT_REASONS } from '@potli/rules/ratings.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReportReview } from '../../api/ratings';
import { Card, LinkButton, ListRow, Sheet } from '../../components';
import { showToast } from '../../utils/alerts';

export function ReportReview({ id, author }) {
  const { t } = useTranslation('reviews');
  const [isAsking, setAsking] = useState(false);
  const report = useReportReview(id);

  function send(reason) {
    setAsking(false);
    report.mutate(reason, { onSuccess: () => showToast(t('thanks')) });
  }

  return (
    <>
      <LinkButton
        inline
        label={report.isSuccess ? t('reported') : t('report')}
        spokenLabel={report.isSuccess ? undefined : t('spoken', { author })}
        disabled={report.isPending || report.isSuccess}
        onPress={() => setAsking(true)}
      />
      <Sheet
        visible={isAsking}
        title={t('why')}
        onClose={() => setAsking(false)}
      >
        <Card divided>
          {REPORT_REASONS.map(reason => (
            <ListRow
              key={reason}
              title={t(`reasons.${reason}`)}
              onPress={() => send(reason)}
            />
          ))}
        </Card>
      </Sheet>
    </>
  );
}
