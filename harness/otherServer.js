import { openLogFile, readPlace } from '../dev/demo.js';
import { openDemoServer } from '../dev/server.js';
import { runAsChild } from '../dev/support/childProcess.js';

await runAsChild(async ({ env, ownPort, plugin, logsToFile }) => {
  const { ctx, api } = await openDemoServer({
    env,
    ...readPlace(env),
    logDestination: logsToFile ? openLogFile(env) : undefined,
  });
  api.post('/clock-moved', async ({ body }) => {
    ctx.clock.reload();
    if (body?.runsJobs ?? true) {
      await ctx.jobs.runDue();
    }
    return {};
  });
  if (plugin) {
    (await import(plugin)).default(ctx);
  }
  await ctx.jobs.start();
  await api.listen({ host: '127.0.0.1', port: ownPort });
  return { close: () => api.close().then(ctx.close) };
});
