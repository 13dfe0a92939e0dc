import { createInterface } from 'node:readline';
import { InvalidArgumentError, Option } from 'commander';
import { parseMobile } from '../../rules/index.js';
import { OperatorError } from '../platform/errors.js';
import { readSettings, servingSettings } from '../platform/settings.js';
import { adapterSettings, loadAdapters } from './adapters.js';

function phoneOption(text) {
  try {
    return parseMobile(text);
  } catch ({ message }) {
    throw new InvalidArgumentError(message);
  }
}

function choose(adapters, names) {
  const absent = names.find(name => !Object.hasOwn(adapters, name));
  if (absent) {
    throw new OperatorError(`ADAPTERS_MODULE gives no ${absent} adapter.`);
  }
  return names.length > 0
    ? Object.fromEntries(names.map(name => [name, adapters[name]]))
    : adapters;
}

function openTerminal() {
  const input = createInterface({ input: process.stdin });
  const answers = input[Symbol.asyncIterator]();
  return {
    tell: console.log,
    async confirm(question) {
      console.log(`${question} This moves real money. Type yes to go on.`);
      return (await answers.next()).value?.trim().toLowerCase() === 'yes';
    },
    close: () => input.close(),
  };
}

async function check(names, options) {
  const { env } = process;
  const settings = readSettings(env, {
    ...adapterSettings,
    PUBLIC_URL: servingSettings.PUBLIC_URL,
  });
  const adapters = choose(
    await loadAdapters(settings.ADAPTERS_MODULE, env),
    names,
  );
  const given = { ...options, returnUrl: `${settings.PUBLIC_URL}/bank/return` };
  const { checkAdapters } = await import('./conformance.js');
  const terminal = openTerminal();
  let failures = 0;
  for await (const outcome of checkAdapters(adapters, given, terminal)) {
    const { result, provider, title, detail } = outcome;
    const line = `${result.padEnd(9)} ${provider} ${title}`;
    console.log(detail ? `${line} (${detail})` : line);
    failures += result === 'FAILED' ? 1 : 0;
  }
  terminal.close();
  // An adapter may keep a connection open, and has no method that closes it.
  process.stdout.write(`${failures} failed.\n`, () =>
    process.exit(failures > 0 ? 1 : 0),
  );
}

export const defineAdapterCheck = program =>
  program
    .command('adapters:check [providers...]')
    .description(
      'run each interface’s contract on your adapters, which call your real partners',
    )
    .option('--list', 'say what would be sent, and send nothing')
    .option('--phone <number>', 'your own mobile number', phoneOption)
    .option(
      '--name <name>',
      'your name, for a bank link, a payout and a ticket',
    )
    .option('--bank-id <id>', 'a bank at which that number has an account')
    .option('--device <text>', 'what your phone’s UpiPad gives as its device')
    .option('--vpa <id>', 'a UPI ID of yours, to pay out to')
    .option('--biller <id>', 'a biller with which you have an account')
    .option('--consumer-no <number>', 'your number with that biller')
    .option('--receipt <text>', 'a membership receipt from an app store')
    .option('--push-token <token>', 'the push token of your own phone')
    .addOption(
      new Option('--platform <name>', 'that phone’s')
        .choices(['android', 'ios'])
        .default('android'),
    )
    .option('--pay', 'also offer the checks that move money; each asks first')
    .action(check);
