import { mdiFormatListBulleted, mdiScaleBalance } from '@mdi/js';
import { inReadingOrder } from '@potli/rules/attributes.js';
import { DECLARATIONS, PRODUCT_LIMITS } from '@potli/rules/products.js';
import { Card } from '../../components/Card.jsx';
import { Facts } from '../../components/Facts.jsx';
import { Field } from '../../components/Form.jsx';
import { formatGstRate } from '../../utils/productWords.js';
import { EditAction } from './Editing.jsx';
import {
  oneLine,
  pairsAsText,
  parsePairs,
  TAX_PARSERS,
  TaxFields,
} from './fields.jsx';

export function AttributesCard({ product }) {
  const { options, attributes } = product;
  const facts = { ...options, ...inReadingOrder(attributes) };
  return (
    <Card icon={mdiFormatListBulleted} title="Attributes">
      {Object.keys(facts).length > 0 ? (
        <Facts facts={facts} />
      ) : (
        <p>It has none, so no filter by colour, size or the like finds it.</p>
      )}
      <div className="row">
        <EditAction
          product={product}
          label="Edit attributes"
          initial={{
            options: pairsAsText(options),
            attributes: pairsAsText(attributes),
          }}
          parsers={{ options: parsePairs, attributes: parsePairs }}
        >
          <Field
            name="options"
            label="What tells this variant from the others"
            as="textarea"
            rows={2}
            hint="One on each line, such as Size: XL."
          />
          <Field
            name="attributes"
            label="Other attributes"
            as="textarea"
            rows={7}
            hint="One on each line, such as Fabric: Cotton. Shoppers see these and filter by them."
          />
        </EditAction>
      </div>
    </Card>
  );
}

const parseDeclarations = typed =>
  Object.fromEntries(
    Object.entries(typed)
      .map(([name, text]) => [name, oneLine(text)])
      .filter(([, text]) => text),
  );

export function LawCard({ product }) {
  const { hsn, gstRateBp, declarations } = product;
  const declared = Object.entries(DECLARATIONS);
  return (
    <Card icon={mdiScaleBalance} title="Tax and declarations">
      <Facts
        facts={{
          HSN: hsn ?? 'Not known',
          'GST rate': formatGstRate(gstRateBp) || 'Not known',
          ...Object.fromEntries(
            declared.map(([name, label]) => [label, declarations[name]]),
          ),
        }}
      />
      <div className="row">
        <EditAction
          product={product}
          label="Edit tax and declarations"
          initial={{
            hsn: hsn ?? '',
            gstRateBp: String(gstRateBp ?? ''),
            declarations,
          }}
          parsers={{ ...TAX_PARSERS, declarations: parseDeclarations }}
        >
          <TaxFields />
          <div className="pair">
            {declared.map(([name, label]) => (
              <Field
                key={name}
                name={`declarations.${name}`}
                label={label}
                maxLength={PRODUCT_LIMITS.declaration}
              />
            ))}
          </div>
        </EditAction>
      </div>
    </Card>
  );
}
