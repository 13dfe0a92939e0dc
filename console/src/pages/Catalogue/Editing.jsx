import { mdiPencilOutline } from '@mdi/js';
import { api } from '../../api/client.js';
import { Action } from '../../components/Action.jsx';
import { Field } from '../../components/Form.jsx';

const isSame = (a, b) => JSON.stringify(a) === JSON.stringify(b);

/** A dialog that saves those of its fields that were changed, and any `fixed` ones. */
export function EditAction({ product, fixed, children, ...action }) {
  const { id, version, variantCount } = product;
  function send(values) {
    const changed = Object.entries(values).filter(
      ([name, value]) => !isSame(value, product[name]),
    );
    const { category, subcategory } = values;
    const isMoved = changed.some(([name]) => /^(sub)?category$/.test(name));
    return api.post(`/products/${id}/edit`, {
      ...(isMoved && { category, subcategory }),
      ...Object.fromEntries(changed),
      ...fixed,
      version,
    });
  }
  return (
    <Action
      icon={fixed ? undefined : mdiPencilOutline}
      title={action.label}
      confirm="Save"
      done="Product saved"
      send={send}
      {...action}
    >
      {children}
      {variantCount > 1 && (
        <Field
          name="allVariants"
          type="checkbox"
          label={`Do the same to all ${variantCount} variants`}
          hint={
            !fixed &&
            'Only what you change is copied. Each keeps its own options, barcode and grocery mark.'
          }
        />
      )}
    </Action>
  );
}

export const Withdrawing = ({ product }) =>
  product.status !== 'withdrawn' ? (
    <EditAction
      product={product}
      fixed={{ status: 'withdrawn' }}
      kind="danger"
      label="Withdraw"
      title="Take this product off sale?"
      confirm="Withdraw it"
      done="Product withdrawn"
    >
      <p>
        Shoppers can no longer find or buy it, whatever its stock. Orders
        already made still show it, and must still be shipped.
      </p>
    </EditAction>
  ) : (
    <EditAction
      product={product}
      fixed={{ status: 'active' }}
      kind="primary"
      label="Put on sale"
      title="Put this product on sale?"
      confirm="Put it on sale"
      done="Product on sale"
    >
      <p>Shoppers can find and buy it at once.</p>
    </EditAction>
  );
