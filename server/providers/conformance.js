import { withinTime } from '../platform/providers.js';

const withTimeLimit = adapter =>
  new Proxy(
    {},
    {
      get: (_target, method) =>
        adapter[method] && (request => withinTime(adapter[method](request))),
    },
  );

const flagOf = option =>
  `--${option.replace(/[A-Z]/g, capital => `-${capital.toLowerCase()}`)}`;

async function outcomeOf({ needs = [], run }, adapter, given) {
  const missing = needs.filter(option => !given[option]);
  if (missing.length > 0) {
    return {
      result: 'skipped',
      detail: `needs ${missing.map(flagOf).join(' ')}`,
    };
  }
  if (given.list) {
    return { result: 'would run' };
  }
  try {
    await run(withTimeLimit(adapter), given);
    return { result: 'ok' };
  } catch (error) {
    return {
      result: error.isDeclined ? 'skipped' : 'FAILED',
      detail: error.message,
    };
  }
}

/**
 * Runs each provider’s conformance.js on its adapter: a list of `{title, needs, run}`. The
 * title says what is sent, and `needs` names options. A check that moves money needs `pay`, and
 * first calls `approve`, which goes on only if `confirm(question)` gives true.
 */
export async function* checkAdapters(adapters, options, { confirm, tell }) {
  async function approve(question) {
    if (!(await confirm(question))) {
      throw Object.assign(new Error('not approved'), { isDeclined: true });
    }
  }
  const given = { ...options, approve, tell };
  for (const [provider, adapter] of Object.entries(adapters)) {
    const { default: checks } = await import(`./${provider}/conformance.js`);
    for (const check of checks) {
      yield {
        provider,
        title: check.title,
        ...(await outcomeOf(check, adapter, given)),
      };
    }
  }
}
