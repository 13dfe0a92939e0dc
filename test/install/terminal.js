import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

// Without what `npm test` sets, which points npm at this repository.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) =>
      !/^(npm_(package|lifecycle|config_local_prefix)|INIT_CWD|NODE_TEST|DATA_DIR|DATABASE_URL)/.test(
        name,
      ),
  ),
);

/** Runs a command in a folder to its end, and gives its standard output. */
export async function run(cwd, program, ...args) {
  const options = { cwd, env, maxBuffer: Infinity };
  return (await promisify(execFile)(program, args, options)).stdout;
}

/** Starts the demo in a process group of its own, as a shell would, and waits for its addresses. */
export async function launch(t, [program, ...args], { cwd, port }) {
  const startedAt = performance.now();
  const child = spawn(program, args, {
    cwd,
    env: { ...env, PORT: port },
    detached: true,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  // Every process of the group holds the pipe, so it closes only when all have ended.
  const allEnded = once(child, 'close');
  const signal = (pid, name) => process.kill(pid, name) && allEnded;
  t.after(() => child.stdout.closed || signal(-child.pid, 'SIGKILL'));

  for await (const line of createInterface(child.stdout)) {
    if (line.includes(`http://localhost:${port}/app/`)) {
      child.stdout.resume();
      t.diagnostic(`ready in ${Math.round(performance.now() - startedAt)} ms`);
      return {
        signalLeader: name => signal(child.pid, name),
        signalGroup: name => signal(-child.pid, name),
      };
    }
  }
  throw new Error(`${program} ended before it was ready`);
}
