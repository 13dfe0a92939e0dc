import { program } from 'commander';
import { Agent, setGlobalDispatcher } from 'undici';
import { chaosRun } from './chaosRun.js';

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

// One request settles days of a long run's payments, which takes longer than undici would wait.
setGlobalDispatcher(new Agent({ headersTimeout: 0 }));

const say = text => console.log(new Date().toISOString(), text);

const interruption = new AbortController();
process.on('SIGINT', () => {
  say('Ending the shopping. What was done so far will be settled and audited.');
  interruption.abort();
});

const { findings, evidence, ...totals } = await chaosRun({
  ...program.opts(),
  signal: interruption.signal,
  keepsEvidence: !program.opts().plantFault,
  onProgress: summary => say(JSON.stringify(summary)),
  onFinding: sentence => say(`Finding: ${sentence}`),
});
console.log(totals);
say(
  findings.length > 0
    ? `There were ${findings.length} findings.`
    : 'Every paisa, order and unit of stock is accounted for.',
);
if (evidence) {
  say(
    `The database, the bank's books and the servers' log are kept in ${evidence}.`,
  );
}
process.exitCode = findings.length > 0 ? 1 : 0;
