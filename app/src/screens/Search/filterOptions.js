// An option is `{label, count, control, checked, changes}`, where `changes` is what a tap on it does.

const isSame = (a, b) => a.toLowerCase() === b.toLowerCase();

/** The server leaves out a value that finds nothing, but one that is chosen must stay, to be taken off. */
const withChosen = (counted, chosen) => [
  ...chosen
    .filter(name => !counted.some(value => isSame(value.name, name)))
    .map(name => ({ name, count: 0 })),
  ...counted,
];

/** Options that add to the list in `search[field]`, where each value is written after `prefix`. */
export function anyOf(search, field, counted, prefix = '') {
  const all = search[field] ?? [];
  const chosen = all
    .filter(each => each.startsWith(prefix))
    .map(each => each.slice(prefix.length));
  return withChosen(counted, chosen).map(({ name, count }) => {
    const others = all.filter(each => !isSame(each, prefix + name));
    const checked = others.length < all.length;
    const next = checked ? others : [...all, prefix + name];
    return {
      label: name,
      count,
      control: 'checkbox',
      checked,
      changes: { [field]: next.length > 0 ? next : undefined },
    };
  });
}

/** An option that sets these fields of the search. A second tap clears them. */
export function setting(search, fields, option) {
  const names = Object.keys(fields);
  const checked = names.every(
    name => (search[name] || null) === (fields[name] || null),
  );
  const cleared = Object.fromEntries(names.map(name => [name, undefined]));
  return {
    control: 'radio',
    checked,
    changes: checked ? cleared : fields,
    ...option,
  };
}

/** Options of which `search[field]` holds one. */
export const oneOf = (search, field, counted, labelOf) =>
  withChosen(counted, search[field] ? [search[field]] : []).map(
    ({ name, count }) =>
      setting(
        search,
        { [field]: isSame(search[field] ?? '', name) ? search[field] : name },
        { label: labelOf(name), count },
      ),
  );
