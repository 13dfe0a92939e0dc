#!/usr/bin/env node
import { reportFailure } from '../server/cli.js';
import { closeOnSignal } from '../server/platform/shutdown.js';
import { logFileOf, openLogFile, startDemo } from './demo.js';

try {
  const { env } = process;
  const logDestination = openLogFile(env);
  const { urls, close } = await startDemo({ env, logDestination });
  closeOnSignal(async ({ err }) => {
    if (err) {
      reportFailure(err);
    }
    await close();
  });
  console.log(`Potli is running on stand-ins: no real money moves.

  App            ${urls.api}/app/
  Staff console  ${urls.api}/console/
  API reference  ${urls.api}/docs
  Controls       ${urls.controls}
  Bank           ${urls.bank}
  Log            ${logFileOf(env)}
`);
} catch (error) {
  reportFailure(error);
}
