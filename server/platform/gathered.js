import DataLoader from 'dataloader';

const OPTIONS = {
  cache: false,
  maxBatchSize: 32,
  batchScheduleFn: setImmediate,
};

/**
 * Gives `read(ctx, request)`. Requests made in one turn of the event loop share a call of
 * `readAll(ctx, requests)`, which answers them in order. Nothing is kept. Not for use in a transaction.
 */
export function gathered(readAll) {
  const loaders = new WeakMap();
  return (ctx, request) => {
    if (!loaders.has(ctx)) {
      loaders.set(ctx, new DataLoader(all => readAll(ctx, all), OPTIONS));
    }
    return loaders.get(ctx).load(request);
  };
}
