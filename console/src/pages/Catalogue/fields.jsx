import { Refusal } from '@potli/rules';
import { GST_RATES_BP, HSN, PRODUCT_LIMITS } from '@potli/rules/products.js';
import { cleanTyped } from '@potli/rules/typedInput.js';
import { useId } from 'react';
import { useWatch } from 'react-hook-form';
import { useRecord } from '../../api/queries.js';
import { Field } from '../../components/Form.jsx';
import { required } from '../../utils/parsers.js';
import { describePlace, formatGstRate } from '../../utils/productWords.js';

export const oneLine = (text = '') => text.replace(/\s+/g, ' ').trim();

export const orNull = text => oneLine(text) || null;

export const requiredLine = message => text => oneLine(required(message)(text));

const linesOf = text => text.split('\n').map(oneLine).filter(Boolean);

export const pairsAsText = pairs =>
  Object.entries(pairs)
    .map(pair => pair.join(': '))
    .join('\n');

export const parsePairs = text =>
  Object.fromEntries(
    linesOf(text).map(line => {
      const [, name, value] = /^(.+?) ?: ?(.+)$/.exec(line) ?? [];
      if (!name) {
        throw new Refusal(
          'badPair',
          `Write “${line}” as a name, a colon and a value.`,
        );
      }
      return [name, value];
    }),
  );

export const placesAsText = places => places.map(describePlace).join('\n');

export const parsePlaces = text =>
  linesOf(text).map(line => {
    const [category, subcategory = ''] = line.split(/ ?> ?/);
    return { category, subcategory };
  });

function parseHsn(text) {
  const hsn = cleanTyped(text).replace(/[ .]/g, '');
  if (hsn && !HSN.test(hsn)) {
    throw new Refusal('badHsn', 'An HSN has 4, 6 or 8 digits.');
  }
  return hsn || null;
}

export const PLACE_PARSERS = { category: oneLine, subcategory: oneLine };

export const TAX_PARSERS = {
  hsn: parseHsn,
  gstRateBp: text => (text ? Number(text) : null),
};

function Suggesting({ items = [], name, ...field }) {
  const id = useId();
  return (
    <div>
      <Field name={name} list={id} maxLength={PRODUCT_LIMITS.name} {...field} />
      <datalist id={id}>
        {items.map(
          item => item[name] && <option key={item.id} value={item[name]} />,
        )}
      </datalist>
    </div>
  );
}

/** A category and a subcategory: one that the shop has, or a new name. */
export function PlaceFields() {
  const typed = useWatch({ name: 'category' });
  const categories = useRecord('/categories', {}).data?.items;
  const parent = categories?.find(
    ({ category }) => category === typed,
  )?.category;
  const below = useRecord('/categories', { parent }).data?.items;
  return (
    <div className="pair">
      <Suggesting name="category" label="Category" items={categories} />
      <Suggesting name="subcategory" label="Subcategory" items={below} />
    </div>
  );
}

export const TaxFields = ({ noRate = 'Not known' }) => (
  <div className="pair">
    <Field name="hsn" label="HSN" inputMode="numeric" />
    <Field name="gstRateBp" label="GST rate" as="select">
      <option value="">{noRate}</option>
      {GST_RATES_BP.map(rateBp => (
        <option key={rateBp} value={rateBp}>
          {formatGstRate(rateBp)}
        </option>
      ))}
    </Field>
  </div>
);

/** What describes an item, when it is added and when it is edited. */
export const ItemFields = () => (
  <>
    <Field name="title" label="Title" maxLength={PRODUCT_LIMITS.title} />
    <Field name="brand" label="Brand" maxLength={PRODUCT_LIMITS.name} />
    <PlaceFields />
    <Field
      name="description"
      label="Description"
      as="textarea"
      rows={3}
      maxLength={PRODUCT_LIMITS.description}
    />
    <Field name="isGrocery" type="checkbox" label="It is a grocery" />
  </>
);

export const ITEM_PARSERS = {
  title: requiredLine('Enter a title.'),
  brand: oneLine,
  ...PLACE_PARSERS,
  description: text => text.trim(),
};
