import { noticeCodesOf } from './wording.js';

/** What the modules list under one key. */
export const collectHooks = (modules, key) =>
  modules.flatMap(module => module[key] ?? []);

/** What the modules name under one key, as one object. */
export const collectNamed = (modules, key) =>
  Object.assign({}, ...collectHooks(modules, key));

const NAMES = {
  setting: ({ settings = {} }) => Object.keys(settings),
  table: ({ tables = [], views = [] }) => [...tables, ...views],
  guard: ({ guards = {} }) => Object.keys(guards),
  job: ({ jobs = {} }) => Object.keys(jobs),
  purpose: ({ purposes = {} }) => Object.keys(purposes),
  event: ({ events = [] }) => events,
  hook: ({ hooks = [] }) => hooks,
  gauge: ({ gauges = {} }) => Object.keys(gauges),
  notice: noticeCodesOf,
};

const MENTIONS = {
  job: ({ schedules, jobsWhenOff }) =>
    Object.keys({ ...schedules, ...jobsWhenOff }),
  hook: ({ on = {} }) => Object.keys(on),
  notice: ({ mailedNotices = [] }) => mailedNotices,
  provider: ({ needs = [] }) => needs,
};

function declaredOnce(kind, names) {
  const repeated = names.find((name, place) => names.indexOf(name) < place);
  if (repeated) {
    throw new Error(`The ${kind} "${repeated}" is declared twice.`);
  }
  return new Set(names);
}

/**
 * Checks that the modules declare each name once, and mention only names that exist. Gives
 * `requireName(kind, name)`, which does the same for a name that is met while running.
 */
export function checkNames(modules, providerNames) {
  const declared = { provider: new Set(providerNames) };
  for (const [kind, namesOf] of Object.entries(NAMES)) {
    declared[kind] = declaredOnce(kind, modules.flatMap(namesOf));
  }
  function requireName(kind, name) {
    if (!declared[kind].has(name)) {
      throw new Error(`No module declares the ${kind} "${name}".`);
    }
  }
  for (const [kind, mentionsOf] of Object.entries(MENTIONS)) {
    modules.flatMap(mentionsOf).forEach(name => requireName(kind, name));
  }
  return requireName;
}

/** Calls each module's `on[name]` in turn, inside the caller's transaction, and gives their answers. */
export async function runHooks(ctx, name, ...args) {
  ctx.requireName('hook', name);
  const answers = [];
  for (const { on } of ctx.allModules) {
    if (on?.[name]) {
      answers.push(await on[name](ctx, ...args));
    }
  }
  return answers;
}
