/** "Blue · M", or '' for a product without options. */
export const describeOptions = options => Object.values(options).join(' · ');

const unique = values => [...new Set(values)];

/** Of the variants that have `value`, the one that differs least from `chosen`. */
function nearestWith(axis, value, chosen, variants) {
  const distance = ({ options }) =>
    Object.keys(options).filter(name => options[name] !== chosen.options[name])
      .length;
  const nearestFirst = variants
    .filter(({ options }) => options[axis] === value)
    .sort((a, b) => distance(a) - distance(b) || b.stock - a.stock);
  return nearestFirst[0];
}

/** Each option of a product, such as Size, with its `choices`: a value and the variant that it leads to. */
export const optionAxes = (chosen, variants) =>
  unique(variants.flatMap(({ options }) => Object.keys(options))).map(name => ({
    name,
    choices: unique(variants.flatMap(({ options }) => options[name] ?? [])).map(
      value => ({
        value,
        isChosen: value === chosen.options[name],
        variant:
          value === chosen.options[name]
            ? chosen
            : nearestWith(name, value, chosen, variants),
      }),
    ),
  }));
