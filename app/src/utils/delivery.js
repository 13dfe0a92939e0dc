const standardOf = options => options.find(({ type }) => type === 'standard');

/** Leaves out a fast option that would come no sooner than standard, as for groceries. */
export function worthOffering(options) {
  const standard = standardOf(options);
  return options.filter(
    option => option === standard || !option.day || option.day < standard.day,
  );
}

/** The option that every screen promises: the soonest at no extra cost. One that is `sooner` still costs more. */
export function deliveryPromise(options) {
  const soonestFirst = worthOffering(options)
    .filter(option => option.day)
    .sort((a, b) => (a.day < b.day ? -1 : 1));
  const promised = soonestFirst.find(
    ({ feeP }) => feeP <= standardOf(options).feeP,
  );
  const [soonest] = soonestFirst;
  return { ...promised, sooner: soonest === promised ? undefined : soonest };
}
