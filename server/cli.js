import { Command } from 'commander';
import { allModules, openContext } from './context.js';
import { OperatorError } from './platform/errors.js';
import { defineAdapterCheck } from './providers/checkCommand.js';

/** Runs `work(ctx)` on the database, with no providers and no job workers. */
async function withContext(work) {
  const ctx = await openContext({
    env: process.env,
    logDestination: process.stderr,
  });
  try {
    return await work(ctx);
  } finally {
    await ctx.close();
  }
}

export function reportFailure(error) {
  const isMendable =
    error instanceof OperatorError || error.syscall === 'listen';
  console.error(isMendable ? error.message : error);
  process.exitCode = 1;
}

export async function runCli() {
  const program = new Command('potli');
  program
    .command('serve')
    .description('run the API and the job worker in production')
    .option('--no-jobs', 'leave the jobs to other processes')
    .option('--no-api', 'run only the jobs')
    .action(async roles =>
      (await import('./serve.js')).serve(process.env, roles),
    );
  program
    .command('migrate')
    .description('bring the database up to date, as every command also does')
    .action(() =>
      withContext(() => console.log('The database is up to date.')),
    );
  defineAdapterCheck(program);
  allModules.forEach(({ commands }) => commands?.(program, withContext));
  await program.parseAsync().catch(reportFailure);
}
