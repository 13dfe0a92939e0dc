import { fork } from 'node:child_process';
import { once } from 'node:events';

/** Runs a module that calls `runAsChild`, and waits until it is ready. */
export async function startChild(moduleUrl, config) {
  const child = fork(moduleUrl, [JSON.stringify(config)], { execArgv: [] });
  const exited = once(child, 'exit');
  const [first] = await Promise.race([once(child, 'message'), exited]);
  if (first !== 'ready') {
    throw new Error(`${moduleUrl} did not start`);
  }
  return {
    pid: child.pid,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}

/** `start(config)` gives `{close}`. The child never outlives its parent. */
export async function runAsChild(start) {
  process.on('disconnect', () => process.exit());
  const running = await start(JSON.parse(process.argv[2]));
  process.on('SIGTERM', () => running.close().then(() => process.exit()));
  // Ctrl-C reaches the whole group; the parent ends its children once it has no more use for them.
  process.on('SIGINT', () => {});
  process.send('ready');
}
