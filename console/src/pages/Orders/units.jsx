import { Refusal } from '@potli/rules';
import { wholeName } from '@potli/rules/titles.js';
import { tryParse } from '@potli/rules/tryParse.js';
import { useWatch } from 'react-hook-form';
import { Field } from '../../components/Form.jsx';
import { countFrom, optional, required } from '../../utils/parsers.js';

const upTo = most => text => {
  const qty = optional(countFrom(0))(text) ?? 0;
  if (qty > most) {
    throw new Refusal('tooMany', `Enter ${most} or fewer.`);
  }
  return qty;
};

/** A count for each of `lines`, for a dialog's form. `unitsIn(values)` gives the `{productId, qty}` entered. */
export function unitFields(prefix, lines) {
  const nameOf = line => `${prefix}${lines.indexOf(line)}`;
  return {
    parsers: Object.fromEntries(
      lines.map(line => [nameOf(line), upTo(line.qty)]),
    ),
    unitsIn: values =>
      lines
        .map(line => ({
          productId: line.productId,
          qty: tryParse(upTo(line.qty), values[nameOf(line)]).value,
        }))
        .filter(({ qty }) => qty > 0),
    fields: (
      <div className="stack units">
        {lines.map(line => (
          <Field
            key={line.productId}
            name={nameOf(line)}
            label={wholeName(line)}
            hint={`Of ${line.qty}`}
            inputMode="numeric"
            placeholder="0"
          />
        ))}
      </div>
    ),
  };
}

export const goodsParser = required('Say whether the goods can be sold.');

/** `children` are shown when only some can be sold. Without them, that is not offered. */
export function GoodsField({ children }) {
  const goods = useWatch({ name: 'goods' });
  return (
    <>
      <Field as="select" name="goods" label="Can the goods be sold?">
        <option value="">Choose</option>
        <option value="all">Yes, put them back on sale</option>
        <option value="none">No, write them off</option>
        {children && <option value="some">Only some</option>}
      </Field>
      {goods === 'some' && (
        <>
          <p>Enter the units to write off. The rest go back on sale.</p>
          {children}
        </>
      )}
    </>
  );
}

/** The choice between restocking `lines` and writing them off. `choiceIn(values)` gives it as the API takes it. */
export function goodsChoice(lines) {
  const { parsers, fields, unitsIn } = unitFields('writeOff', lines);
  return {
    parsers: { goods: goodsParser, ...parsers },
    fields: <GoodsField>{fields}</GoodsField>,
    choiceIn(values) {
      const writeOff = values.goods === 'some' ? unitsIn(values) : [];
      return {
        restock: values.goods !== 'none',
        ...(writeOff.length > 0 && { writeOff }),
      };
    },
  };
}

export function requireSome(units) {
  if (units.length === 0) {
    throw new Refusal(
      'noUnits',
      'Enter how many units, for at least one item.',
    );
  }
  return units;
}
