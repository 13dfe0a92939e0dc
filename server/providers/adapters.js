import { readdirSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { str } from 'envalid';
import { OperatorError } from '../platform/errors.js';

const ESSENTIAL = ['sms'];

export const adapterSettings = {
  ADAPTERS_MODULE: str({
    desc: 'the file that gives your partners’ adapters',
  }),
};

export const providerNames = () =>
  readdirSync(new URL('./', import.meta.url), { withFileTypes: true })
    .filter(entry => entry.isDirectory())
    .map(({ name }) => name);

async function gapsIn([name, adapter]) {
  if (!providerNames().includes(name)) {
    return [`${name} is not one of ${providerNames().join(', ')}`];
  }
  const { default: methods } = await import(`./${name}/interface.js`);
  return Object.keys(methods)
    .filter(
      method =>
        methods[method] === 'required' &&
        typeof adapter?.[method] !== 'function',
    )
    .map(method => `${name}.${method} is missing`);
}

/** The operator's module default-exports a function of the environment that gives the adapters by name. */
export async function loadAdapters(file, env) {
  let adapters;
  try {
    adapters = { ...(await (await import(pathToFileURL(file))).default(env)) };
  } catch (error) {
    throw new OperatorError(
      `ADAPTERS_MODULE could not be loaded: ${error.message}`,
    );
  }
  const gaps = [
    ...ESSENTIAL.filter(name => !(name in adapters)).map(
      name => `${name} is missing`,
    ),
    ...(await Promise.all(Object.entries(adapters).map(gapsIn))).flat(),
  ];
  if (gaps.length > 0) {
    throw new OperatorError(
      [`Check the adapters in ${file}:`, ...gaps].join('\n  '),
    );
  }
  return adapters;
}
