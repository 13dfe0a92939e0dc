import { text } from 'node:stream/consumers';
import { Argument, Option } from 'commander';
import { Refusal } from '../../../rules/index.js';
import { OperatorError } from '../../platform/errors.js';
import {
  addStaff,
  listStaff,
  removeStaff,
  ROLES,
  setPassword,
  setRole,
} from './accounts/members.js';
import { removeAllPasskeys } from './accounts/passkeys.js';

/** Asks at a terminal, or reads a pipe. An argument would show in `ps` and the shell's history. */
async function readPassword() {
  if (!process.stdin.isTTY) {
    return (await text(process.stdin)).split(/\r?\n/)[0];
  }
  const { default: askUnseen } = await import('@inquirer/password');
  const ask = message =>
    askUnseen({ message }).catch(() => {
      throw new OperatorError('Nothing was changed.');
    });
  const password = await ask('Password:');
  if (password !== (await ask('The same again:'))) {
    throw new OperatorError('The two passwords differ.');
  }
  return password;
}

const roleOf = ({ role }) => `${role === 'packer' ? 'a' : 'an'} ${role}`;

export function commands(program, withContext) {
  const run = work =>
    withContext(work).catch(error => {
      throw error instanceof Refusal ? new OperatorError(error.message) : error;
    });

  program
    .command('staff:add <email>')
    .description('make a console account; asks for its password')
    .requiredOption('--name <name>', 'shown in the action log')
    .addOption(new Option('--role <role>').choices(ROLES).default('agent'))
    .action(async (email, options) => {
      const account = { email, ...options, password: await readPassword() };
      const member = await run(ctx => addStaff(ctx, account));
      console.log(`Added ${member.email} as ${roleOf(member)}.`);
    });

  program
    .command('staff:password <email>')
    .description('set a new password, and sign the account out everywhere')
    .action(async email => {
      const password = await readPassword();
      const member = await run(ctx => setPassword(ctx, email, password));
      console.log(`Changed the password of ${member.email}.`);
    });

  program
    .command('staff:role <email>')
    .description('make an account a packer, an agent or an admin')
    .addArgument(new Argument('<role>').choices(ROLES))
    .action(async (email, role) => {
      const member = await run(ctx => setRole(ctx, email, role));
      console.log(`${member.email} is now ${roleOf(member)}.`);
    });

  program
    .command('staff:remove-passkeys <email>')
    .description('let someone who has lost their passkeys sign in by password')
    .action(async email => {
      const removed = await run(ctx => removeAllPasskeys(ctx, email));
      console.log(`Passkeys removed: ${removed}.`);
    });

  program
    .command('staff:remove <email>')
    .description('close an account; its actions stay in the log')
    .action(async email => {
      const member = await run(ctx => removeStaff(ctx, email));
      console.log(`Removed ${member.email}.`);
    });

  program
    .command('staff:list')
    .description('list the console accounts')
    .action(async () => {
      const lines = (await run(listStaff))
        .filter(({ removedAt }) => !removedAt)
        .map(({ role, email, name }) => [role, email, name].join('\t'));
      console.log(lines.join('\n') || 'There are no staff accounts.');
    });
}
