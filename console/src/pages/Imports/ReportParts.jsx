import {
  mdiAlertOutline,
  mdiEyeOffOutline,
  mdiInformationOutline,
  mdiPencilOutline,
  mdiPlus,
  mdiSwapVertical,
} from '@mdi/js';
import { Card } from '../../components/Card.jsx';
import { Facts } from '../../components/Facts.jsx';
import { Notice } from '../../components/States.jsx';
import { moneyColumn, Table, TwoLines } from '../../components/Table.jsx';
import { nameFields } from '../../utils/productWords.js';
import { formatCount } from '../../utils/words.js';

export const Counts = ({ report }) => (
  <>
    <Facts
      facts={{
        Added: formatCount(report.added),
        Changed: formatCount(report.updated - report.withdrawn),
        Withdrawn: formatCount(report.withdrawn),
        Unchanged: formatCount(report.unchanged),
        Skipped: formatCount(report.skippedCount),
      }}
    />
    {report.warnings.map(({ text }) => (
      <Notice key={text}>{text}</Notice>
    ))}
  </>
);

const PRODUCT = {
  title: 'Product',
  cell: ({ sku, title }) => <TwoLines below={sku}>{title}</TwoLines>,
};

const REPRICING = [
  PRODUCT,
  moneyColumn('From', 'oldPriceP'),
  moneyColumn('To', 'priceP'),
  {
    title: 'Change',
    end: true,
    cell: ({ oldPriceP, priceP }) =>
      `${priceP > oldPriceP ? '+' : '−'}${formatCount(Math.round(Math.abs(priceP / oldPriceP - 1) * 100))}%`,
  },
];
const ADDING = [PRODUCT, moneyColumn('Price', 'priceP')];
const CHANGING = [
  PRODUCT,
  { title: 'What changes', cell: ({ fields }) => nameFields(fields) },
];
const LINES = [
  { title: 'Line', cell: ({ line }) => line },
  {
    title: 'Why',
    cell: ({ reason, text }) => <span className="typed">{reason ?? text}</span>,
  },
];

const Listing = ({ icon, title, total, ...table }) =>
  table.rows.length > 0 && (
    <Card
      icon={icon}
      title={title}
      note={
        total > table.rows.length &&
        `The first ${formatCount(table.rows.length)} of ${formatCount(total)}`
      }
    >
      <Table label={title} {...table} />
    </Card>
  );

export function Listings({ report }) {
  const { examples, added, updated, withdrawn } = report;
  return [
    [mdiSwapVertical, 'Largest price changes', REPRICING, examples.repriced],
    [
      mdiEyeOffOutline,
      'Withdrawn products',
      [PRODUCT],
      examples.withdrawn,
      withdrawn,
    ],
    [mdiPlus, 'New products', ADDING, examples.added, added],
    [
      mdiPencilOutline,
      'Changed products',
      CHANGING,
      examples.updated,
      updated - withdrawn,
    ],
    [
      mdiAlertOutline,
      'Skipped rows',
      LINES,
      report.skipped,
      report.skippedCount,
    ],
    [
      mdiInformationOutline,
      'Rows with a note',
      LINES,
      report.notes,
      report.noteCount,
    ],
  ].map(([icon, title, columns, rows, total]) => (
    <Listing key={title} {...{ icon, title, columns, rows, total }} />
  ));
}
