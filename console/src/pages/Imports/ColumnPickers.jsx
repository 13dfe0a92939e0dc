import { mdiTableColumn } from '@mdi/js';
import { DECLARATIONS } from '@potli/rules/products.js';
import { Card } from '../../components/Card.jsx';
import { Table } from '../../components/Table.jsx';
import { inWords } from '../../utils/productWords.js';

/** What a column can be chosen as. The import may recognise others by itself. */
const FIELDS = {
  ignore: 'Not read',
  sku: 'SKU',
  title: 'Title',
  price: 'Selling price',
  mrp: 'MRP',
  discount: 'Discount to take off',
  stock: 'Stock',
  status: 'On sale or withdrawn',
  brand: 'Brand',
  category: 'Category',
  subcategory: 'Subcategory',
  variant: 'Variant option',
  group: 'Variant group',
  attribute: 'Attribute, shown to shoppers',
  description: 'Description',
  keywords: 'Search keywords',
  images: 'Pictures',
  barcode: 'Barcode',
  hsn: 'HSN',
  gstRate: 'GST rate',
  ...DECLARATIONS,
};

const TAKES_SEVERAL =
  /^(ignore|sku|title|stock|variant|attribute|description|keywords|images)$/;

export const nameOfField = field =>
  FIELDS[field] ??
  inWords(field).replace(/^id$|^./, start => start.toUpperCase());

function withPick(columns, index, field) {
  return columns.map(column => {
    if (column.index === index) {
      return { ...column, field, isChosen: true };
    }
    const isOusted = column.field === field && !TAKES_SEVERAL.test(field);
    return isOusted ? { ...column, field: 'ignore', isChosen: false } : column;
  });
}

/** The import's `map` for the columns that have been chosen. */
export function mapOf(columns) {
  const chosen = columns.filter(({ isChosen }) => isChosen);
  const numbersOf = name =>
    chosen
      .filter(column => column.field === name)
      .map(column => `#${column.index + 1}`);
  return [...new Set(chosen.map(column => column.field))]
    .map(name => `${name}=${numbersOf(name).join('+')}`)
    .join();
}

const tableColumns = (columns, onPick) => [
  {
    title: 'Column',
    cell: ({ column }) => <b className="typed column-name">{column}</b>,
  },
  {
    title: 'Holds',
    cell: ({ samples }) => (
      <span className="clamped typed">{samples.join(' · ') || 'Nothing'}</span>
    ),
  },
  {
    title: 'Read as',
    cell: ({ index, column, field }) => (
      <select
        className="picker"
        aria-label={`Read ${column} as`}
        value={field}
        onChange={({ target }) =>
          onPick(withPick(columns, index, target.value))
        }
      >
        {[...new Set([...Object.keys(FIELDS), field])].map(name => (
          <option key={name} value={name}>
            {nameOfField(name)}
          </option>
        ))}
      </select>
    ),
  },
];

export const ColumnPickers = ({ columns, onPick }) => (
  <Card
    icon={mdiTableColumn}
    title="Columns"
    note="Remembered for the next such file"
  >
    <Table
      label="Columns"
      columns={tableColumns(columns, onPick)}
      rows={columns}
    />
    <small>
      Columns that you choose as the title or SKU are joined, and as the stock
      are added up.
    </small>
  </Card>
);
