import {
  mdiBankOutline,
  mdiChevronLeft,
  mdiChevronRight,
  mdiFileDelimitedOutline,
} from '@mdi/js';
import { addMonths } from '@potli/rules/time.js';
import { useLocation } from 'wouter';
import { withQuery } from '../../api/client.js';
import { useRecord } from '../../api/queries.js';
import { Button } from '../../components/Button.jsx';
import { Card } from '../../components/Card.jsx';
import { useFilters } from '../../components/Filters.jsx';
import { Page } from '../../components/Page.jsx';
import { Loaded, Notice } from '../../components/States.jsx';
import { formatMonth } from '../../utils/time.js';
import { formatCount } from '../../utils/words.js';
import { BOOKS, Files, GSTR1 } from './Files.jsx';
import {
  Amounts,
  ComparisonsCard,
  CouriersCard,
  LedgerCard,
  SalesCard,
} from './Totals.jsx';

// Summing a whole month is too much work to repeat unasked.
const ONCE = { refetchInterval: false, refetchOnWindowFocus: false };

function MonthPicker({ month, hasEnded }) {
  const [, navigate] = useLocation();
  const step = months => () =>
    navigate(withQuery('/month-end', { month: addMonths(month, months) }));
  return (
    <>
      <Button
        icon={mdiChevronLeft}
        aria-label="Previous month"
        onClick={step(-1)}
      />
      <b>{formatMonth(month)}</b>
      <Button
        icon={mdiChevronRight}
        aria-label="Next month"
        disabled={!hasEnded}
        onClick={step(1)}
      />
    </>
  );
}

const ReturnCard = ({ month, gstins, gstr1 }) => (
  <Card icon={mdiBankOutline} title="GSTR-1">
    {gstins.length === 0 ? (
      <p>No invoice or credit note was issued under a GSTIN in this month.</p>
    ) : (
      <Amounts
        amounts={{
          'Taxable value': gstr1.taxableP,
          IGST: gstr1.igstP,
          CGST: gstr1.cgstP,
          'SGST and UTGST': gstr1.stateTaxP,
        }}
      />
    )}
    {gstr1.linesWithoutHsn > 0 && (
      <Notice>
        Lines with no HSN code: {formatCount(gstr1.linesWithoutHsn)}. Find them
        in the sales register, and complete the HSN files before you file.
      </Notice>
    )}
    {gstins.map(gstin => (
      <div key={gstin} className="stack">
        <b>Files for {gstin}</b>
        <Files files={GSTR1} month={month} gstin={gstin} />
      </div>
    ))}
  </Card>
);

export function MonthEnd() {
  const query = useRecord('/month-end', { month: useFilters().month }, ONCE);
  return (
    <Page
      title="Month’s end"
      actions={query.data && <MonthPicker {...query.data} />}
    >
      <Loaded query={query}>
        {totals => (
          <>
            {!totals.hasEnded && (
              <Notice>
                This month has not ended, so its figures will still change.
              </Notice>
            )}
            <div className="split">
              <div className="stack">
                <ComparisonsCard {...totals} />
                <SalesCard {...totals} />
                <CouriersCard {...totals} />
                <LedgerCard {...totals} />
              </div>
              <div className="stack">
                <Card icon={mdiFileDelimitedOutline} title="For the accountant">
                  <Files files={BOOKS} month={totals.month} />
                </Card>
                <ReturnCard {...totals} />
              </div>
            </div>
          </>
        )}
      </Loaded>
    </Page>
  );
}
