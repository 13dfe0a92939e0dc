import { checkBooks } from './bookChecks.js';

export function commands(program, withContext) {
  program
    .command('books:check')
    .description('check the ledger against itself, the payments and the stock')
    .action(async () => {
      const differences = await withContext(checkBooks);
      console.log(differences.join('\n') || 'The books agree.');
      process.exitCode = differences.length > 0 ? 1 : 0;
    });
}
