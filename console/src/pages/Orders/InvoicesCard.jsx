import { mdiFileDocumentOutline } from '@mdi/js';
import { formatRupees } from '@potli/rules';
import { useRecord } from '../../api/queries.js';
import { Card } from '../../components/Card.jsx';
import { Loaded } from '../../components/States.jsx';
import { TwoLines } from '../../components/Table.jsx';
import { formatTime } from '../../utils/time.js';
import { joinFacts } from '../../utils/words.js';

export const InvoicesCard = ({ orderId }) => (
  <Card icon={mdiFileDocumentOutline} title="Invoices">
    <Loaded query={useRecord(`/orders/${orderId}/invoices`)}>
      {({ items }) => (
        <ul className="rows">
          {items.map(({ id, title, number, issuedAt, pdfUrl, total }) => (
            <li key={id}>
              <TwoLines below={joinFacts(title, formatTime(issuedAt), 'PDF')}>
                <a href={pdfUrl} target="_blank" rel="noreferrer">
                  {number}
                </a>
              </TwoLines>
              <b>{formatRupees(total.amountP)}</b>
            </li>
          ))}
        </ul>
      )}
    </Loaded>
  </Card>
);
