const optionOf = (options, wanted) =>
  options.find(({ type }) => type === wanted);

/** Leaves out a fast option that would come no sooner than standard, as for groceries. */
export function worthOffering(options) {
  const standard = optionOf(options, 'standard');
  return options.filter(
    option => option === standard || !option.day || option.day < standard.day,
  );
}

/** The `day` and `feeP` to promise for a product, and the `sooner` option if that costs more. */
export function deliveryPromise(options) {
  const standard = optionOf(options, 'standard');
  const sooner = optionOf(worthOffering(options), 'oneDay');
  return sooner?.feeP <= standard.feeP ? sooner : { ...standard, sooner };
}
