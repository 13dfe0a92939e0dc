import { mdiTextBoxOutline } from '@mdi/js';
import { PRODUCT_LIMITS } from '@potli/rules/products.js';
import { Card } from '../../components/Card.jsx';
import { Facts } from '../../components/Facts.jsx';
import { Field } from '../../components/Form.jsx';
import { describePlace } from '../../utils/productWords.js';
import { EditAction } from './Editing.jsx';
import {
  ITEM_PARSERS,
  ItemFields,
  oneLine,
  orNull,
  parsePlaces,
  placesAsText,
} from './fields.jsx';

const PARSERS = {
  ...ITEM_PARSERS,
  otherCategories: parsePlaces,
  keywords: oneLine,
  barcode: orNull,
  tryOnModelUrl: orNull,
  isGrocery: Boolean,
  primeEligible: Boolean,
};

const asTyped = product => ({
  ...Object.fromEntries(
    Object.keys(PARSERS).map(name => [name, product[name] ?? '']),
  ),
  otherCategories: placesAsText(product.otherCategories),
});

export const DetailsCard = ({ product }) => (
  <Card icon={mdiTextBoxOutline} title="Details">
    <Facts
      facts={{
        Brand: product.brand,
        Category: describePlace(product) || 'None',
        'Also in': product.otherCategories.map(describePlace).join(', '),
        Barcode: product.barcode,
        Keywords: product.keywords,
        Grocery: product.isGrocery && 'Yes',
        'Member delivery': product.primeEligible ? 'Yes' : 'No',
      }}
    />
    {product.description && (
      <p className="clamped typed">{product.description}</p>
    )}
    <div className="row">
      <EditAction
        product={product}
        label="Edit details"
        initial={asTyped(product)}
        parsers={PARSERS}
      >
        <ItemFields />
        <Field
          name="primeEligible"
          type="checkbox"
          label="Members get it delivered free"
        />
        <Field
          name="otherCategories"
          label="Also listed in"
          as="textarea"
          rows={2}
          hint="One on each line, such as Gifts > Diwali."
        />
        <Field
          name="keywords"
          label="Search keywords"
          maxLength={PRODUCT_LIMITS.keywords}
          hint="Other words that shoppers use for it. They are not shown."
        />
        <div className="pair">
          <Field name="barcode" label="Barcode" />
          <Field name="tryOnModelUrl" label="Try-on model’s address" />
        </div>
      </EditAction>
    </div>
  </Card>
);
