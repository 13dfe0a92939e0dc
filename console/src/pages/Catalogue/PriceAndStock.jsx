import { mdiPencilOutline, mdiTagOutline, mdiWarehouse } from '@mdi/js';
import { discountPercent, formatRupees, parseAmount } from '@potli/rules';
import { decimalFromPaise } from '@potli/rules/money.js';
import { api } from '../../api/client.js';
import { Action } from '../../components/Action.jsx';
import { Card } from '../../components/Card.jsx';
import { Facts } from '../../components/Facts.jsx';
import { Field } from '../../components/Form.jsx';
import { countFrom } from '../../utils/parsers.js';
import { formatTime } from '../../utils/time.js';
import { formatCount } from '../../utils/words.js';

const FORMER_PRICES_SHOWN = 3;

const datedPrices = ({ upcomingPrices, formerPrices }) =>
  Object.fromEntries([
    ...upcomingPrices.map(({ at, priceP }) => [
      `From ${formatTime(at)}`,
      formatRupees(priceP),
    ]),
    ...formerPrices
      .slice(0, FORMER_PRICES_SHOWN)
      .map(({ endedAt, priceP }) => [
        `Until ${formatTime(endedAt)}`,
        formatRupees(priceP),
      ]),
  ]);

export const PriceCard = ({
  product: { id, version, priceP, mrpP, ...dated },
}) => (
  <Card icon={mdiTagOutline} title="Price">
    <Facts
      facts={{
        'Selling price': formatRupees(priceP),
        MRP: formatRupees(mrpP),
        Discount: `${discountPercent(mrpP, priceP)}%`,
        ...datedPrices(dated),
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
        send={prices =>
          api.post(`/products/${id}/price`, { ...prices, version })
        }
        done="Price saved"
      >
        <p>
          Shoppers see it at once. Orders already made keep their price.
          {dated.upcomingPrices.length > 0 &&
            ' A new price calls off the planned one.'}
        </p>
        <div className="pair">
          <Field name="priceP" label="Selling price (₹)" inputMode="decimal" />
          <Field name="mrpP" label="MRP (₹)" inputMode="decimal" />
        </div>
      </Action>
    </div>
  </Card>
);

export const StockCard = ({
  product: { id, version, onHand, held, unshipped, sold },
}) => (
  <Card icon={mdiWarehouse} title="Stock">
    <Facts
      facts={{
        'On hand': formatCount(onHand),
        'Held by unpaid orders': formatCount(held),
        'Sold and not yet shipped': formatCount(unshipped),
        'Sold in all': formatCount(sold),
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
          api.post(`/products/${id}/stock`, {
            change,
            version,
            clientRequestId,
          })
        }
        done="Stock saved"
      >
        <Field
          name="change"
          label="Units on hand"
          inputMode="numeric"
          hint="Leave out units that are sold and not yet shipped. Any sold while this is open come off your count."
        />
      </Action>
    </div>
  </Card>
);
