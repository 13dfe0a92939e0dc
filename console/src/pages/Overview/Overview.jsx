import { sumOf } from '@potli/rules/money.js';
import { lazy, Suspense } from 'react';
import { useRecord } from '../../api/queries.js';
import { SearchBox } from '../../components/Filters.jsx';
import { Page } from '../../components/Page.jsx';
import { Loaded } from '../../components/States.jsx';
import { formatDate, formatHour } from '../../utils/time.js';
import { UnratedProducts } from '../Catalogue/UnratedProducts.jsx';
import { Headlines } from './Headlines.jsx';
import { TopProducts, UnansweredSearches, WorkWaiting } from './Lists.jsx';
import { SalesByMethod, SuccessByMethod } from './Methods.jsx';
import './Overview.css';
import { Panel, Rupees } from './parts.jsx';

// The charting library is as large as the rest of the console.
const SalesChart = lazy(() => import('./SalesChart.jsx'));

function Sales({ days }) {
  const totalP = sumOf(days, ({ salesP }) => salesP);
  const total = (
    <span>
      <small>Total</small> <Rupees paise={totalP} />
    </span>
  );
  return (
    <Panel
      title={`Sales, last ${days.length} days`}
      note={total}
      look="charted"
    >
      {totalP > 0 ? (
        <Suspense>
          <SalesChart days={days} />
        </Suspense>
      ) : (
        <p className="nothing">
          Each day’s sales appear here once orders come in.
        </p>
      )}
    </Panel>
  );
}

export function Overview() {
  const query = useRecord('/overview');
  const at = query.data?.at;
  return (
    <Page
      title="Overview"
      badge={
        at && (
          <span className="aside">{`${formatDate(at)} · updated ${formatHour(at)}`}</span>
        )
      }
      actions={<SearchBox path="/orders" label="Order or mobile number" />}
    >
      <UnratedProducts />
      <Loaded query={query}>
        {overview => (
          <div className="overview">
            <Headlines {...overview} />
            <Sales days={overview.days} />
            <SalesByMethod methods={overview.methods} />
            <WorkWaiting work={overview.work} />
            <TopProducts products={overview.products} />
            <UnansweredSearches searches={overview.unansweredSearches} />
            <SuccessByMethod payments={overview.today.payments} />
          </div>
        )}
      </Loaded>
    </Page>
  );
}
