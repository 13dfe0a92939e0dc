/** Compiling every route's schemas ahead would take a quarter of the server's start. */
export function compiledOnFirstUse(compile) {
  let compiled;
  return data => (compiled ??= compile())(data);
}
