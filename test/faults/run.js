import { program } from 'commander';
import { runStorm } from './storm.js';

program
  .name('npm run faults --')
  .option('--payments <n>', 'how many payments to make', Number, 2000)
  .option('--kills <n>', 'how often to kill a server', Number, 10)
  .option(
    '--seed <n>',
    'fixes the choices of shoppers, bank and kills',
    Number,
    1,
  )
  .option(
    '--plant-fault',
    'lose a paisa of each refund, to see the audit catch it',
  )
  .parse();

const { findings, ...totals } = await runStorm({
  ...program.opts(),
  onProgress: console.log,
});
console.log(totals);
console.log(
  findings.join('\n') ||
    'Every paisa, order and unit of stock is accounted for.',
);
process.exitCode = findings.length > 0 ? 1 : 0;
