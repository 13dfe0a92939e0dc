import { mdiPencilOutline, mdiTagOutline, mdiWarehouse } from '@mdi/js';
import { discountPercent, formatRupees, parseAmount } from '@potli/rules';
import { decimalFromPaise } from '@potli/rules/money.js';
import { api } from '../../api/client.js';
import { Action } from '../../components/Action.jsx';
import { Card } from '../../components/Card.jsx';
import { Facts } from '../../components/Facts.jsx';
import { Field } from '../../components/Form.jsx';
import { countFrom } from '../../utils/parsers.js';
import { formatCount } from '../../utils/words.js';

export const PriceCard = ({ product: { id, priceP, mrpP } }) => (
  <Card icon={mdiTagOutline} title="Price">
    <Facts
      facts={{
        'Selling price': formatRupees(priceP),
        MRP: formatRupees(mrpP),
        Discount: `${discountPercent(mrpP, priceP)}%`,
      }}
    />
    <div className="row">
      <Action
        label="Change price"
        icon={mdiPencilOutline}
        title="Change the price"
        confirm="Save price"
        initial={{
          priceP: decimalFromPaise(priceP),
          mrpP: decimalFromPaise(mrpP),
        }}
        parsers={{ priceP: parseAmount, mrpP: parseAmount }}
        send={prices => api.post(`/products/${id}/price`, prices)}
        done="Price saved"
      >
        <p>Shoppers see it at once. Orders already made keep their price.</p>
        <div className="pair">
          <Field name="priceP" label="Selling price (₹)" inputMode="decimal" />
          <Field name="mrpP" label="MRP (₹)" inputMode="decimal" />
        </div>
      </Action>
    </div>
  </Card>
);

export const StockCard = ({ product: { id, onHand, held, sold } }) => (
  <Card icon={mdiWarehouse} title="Stock">
    <Facts
      facts={{
        'On hand': formatCount(onHand),
        'Held by unpaid orders': formatCount(held),
        Sold: formatCount(sold),
      }}
    />
    <div className="row">
      <Action
        label="Change stock"
        icon={mdiPencilOutline}
        title="Change the stock"
        confirm="Save stock"
        initial={{ change: String(onHand) }}
        parsers={{ change: typed => countFrom(0)(typed) - onHand }}
        send={({ change }, clientRequestId) =>
          api.post(`/products/${id}/stock`, { change, clientRequestId })
        }
        done="Stock saved"
      >
        <Field
          name="change"
          label="Units on hand"
          inputMode="numeric"
          hint="Leave out units that are sold and waiting to be packed. Any sold while this is open come off your count."
        />
      </Action>
    </div>
  </Card>
);
