// Runs inside Hermes, before the bundle: what React Native's C++ gives JavaScript on a phone.
// This Hermes is older than a phone's, so these files use no classes and no async arrows.

const phone = (globalThis.phone = { problems: [], callable: {} });

function addWhatOldHermesLacks() {
  const add = (owner, name, value) =>
    Object.defineProperty(owner, name, { value, writable: true });
  function at(index) {
    return this[index < 0 ? this.length + index : index];
  }
  add(Array.prototype, 'at', at);
  add(String.prototype, 'at', at);
  add(Array.prototype, 'findLast', function (isWanted) {
    return this.filter(isWanted).pop();
  });
  Promise.allSettled = all =>
    Promise.all(
      all.map(one =>
        Promise.resolve(one).then(
          value => ({ status: 'fulfilled', value }),
          reason => ({ status: 'rejected', reason }),
        ),
      ),
    );
  // Only as much of Intl as a phone's Hermes has and the app uses. It has no PluralRules.
  function Formatter() {
    return { format: String, resolvedOptions: () => ({ locale: 'en-IN' }) };
  }
  globalThis.Intl = { DateTimeFormat: Formatter, NumberFormat: Formatter };
}

const microtasks = [];
const timers = new Map();
let lastTimerId = 0;

const startTimer =
  repeats =>
  (run, ms = 0) => {
    lastTimerId += 1;
    timers.set(lastTimerId, { run, ms, repeats, dueAt: Date.now() + ms });
    return lastTimerId;
  };

const stopTimer = id => timers.delete(id);

phone.queueMicrotask = task => microtasks.push(task);

/** Runs `task`, then what it queued. What either throws would have closed the app. */
phone.run = task => {
  microtasks.push(task);
  while (microtasks.length > 0) {
    try {
      microtasks.shift()();
    } catch (error) {
      phone.problems.push(error.stack);
    }
  }
};

phone.runDueTimers = () =>
  [...timers].forEach(([id, timer]) => {
    if (timers.has(id) && timer.dueAt <= Date.now()) {
      timer.dueAt = Date.now() + timer.ms;
      if (!timer.repeats) {
        timers.delete(id);
      }
      phone.run(timer.run);
    }
  });

const ERROR_LEVEL = 3;

addWhatOldHermesLacks();
Object.assign(globalThis, {
  setImmediate: phone.queueMicrotask,
  setTimeout: startTimer(false),
  setInterval: startTimer(true),
  clearTimeout: stopTimer,
  clearInterval: stopTimer,
  requestAnimationFrame: run => setTimeout(() => run(Date.now()), 16),
  cancelAnimationFrame: stopTimer,
  nativeLoggingHook: (text, level) =>
    level >= ERROR_LEVEL && phone.problems.push(text),
  RN$Bridgeless: true,
  RN$registerCallableModule(name, get) {
    phone.callable[name] = get;
  },
});

/** One turn of the event loop, starting with `task`. Prints what the phone then shows and wants. */
phone.turn = task => {
  phone.run(task);
  phone.runDueTimers();
  phone.run(phone.reportSafeAreas);
  const report = {
    texts: phone.texts(),
    requests: phone.requests.splice(0),
    problems: phone.problems,
  };
  globalThis.print(`\nREPORT ${JSON.stringify(report)}`);
};
