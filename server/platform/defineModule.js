/** All that a module may declare. With no type checker, any other key fails at start. */
const KEYS = {
  needs: 'providers without which it is switched off',
  settings: 'environment variables, checked at start',
  tables: 'the tables that it owns',
  views: 'views of them, which the domains below it may read',
  routes: '(app, ctx), which adds Fastify routes',
  guards: 'the kinds of access that a route may ask for',
  commands: '(program, withContext), which adds commands to `potli`',
  start:
    '(ctx, {api, jobs}), run before a server takes requests or jobs; may give a function to run at its end',
  jobs: 'job handlers by name',
  jobsWhenOff: 'handlers that take over those jobs while it is switched off',
  schedules: 'the seconds between runs of the jobs that recur',
  purposes: 'the things that it takes payment for',
  events: 'the names that it publishes to every process',
  hooks: 'the names under which it calls other modules',
  on: 'its functions for other modules’ hooks',
  wording: 'the address of its folder of en.json and hi.json',
  mailedNotices: 'those of its notices that also go by mail',
  bookChecks: 'its part of `potli books:check`',
  gauges: 'its Prometheus gauges',
  deletion: 'what deleting an account means for it',
};

export function defineModule(declaration) {
  const unknown = Object.keys(declaration).find(
    key => !Object.hasOwn(KEYS, key),
  );
  if (unknown) {
    const known = Object.entries(KEYS).map(
      ([key, meaning]) => `${key}: ${meaning}`,
    );
    throw new Error(
      [`A module cannot declare "${unknown}". It can declare:`, ...known].join(
        '\n  ',
      ),
    );
  }
  return declaration;
}
