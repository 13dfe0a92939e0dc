import { randomInt } from 'node:crypto';
import { setTimeout as wait } from 'node:timers/promises';
import { openJournal } from '../../../support/journal.js';

export const refuse = (statusCode, message) =>
  Object.assign(new Error(message), { statusCode, code: 'refused' });

export function known(record, thing) {
  if (!record) {
    throw refuse(404, `The bank has no such ${thing}.`);
  }
  return record;
}

export const newRef = () => String(randomInt(1e11, 1e12));

/** A journal that can list the records whose `dueAt` has come. */
export function openAgenda({ dataDir, clock }, name, keyField) {
  const journal = openJournal(dataDir, name);
  const dueMs = new Map();
  function note(record) {
    if (record.dueAt) {
      dueMs.set(record[keyField], new Date(record.dueAt).getTime());
    } else {
      dueMs.delete(record[keyField]);
    }
  }
  journal.values().forEach(note);
  return {
    get: journal.get,
    values: journal.values,
    save(record) {
      note(record);
      return journal.set(record[keyField], record);
    },
    due() {
      const nowMs = clock.now().getTime();
      return [...dueMs.keys()]
        .filter(key => dueMs.get(key) <= nowMs)
        .map(journal.get);
    },
  };
}

/** A route that Potli's server calls, over a network that may lose the request or the reply. */
export const forPartner =
  ({ behaviour, secret }, operate) =>
  async (request, reply) => {
    const hangUp = () => reply.hijack().raw.destroy();
    if (request.headers.authorization !== secret) {
      throw refuse(401, 'Unknown partner.');
    }
    if (behaviour.happens('lostRequests')) {
      return hangUp();
    }
    const result = await operate(request);
    if (behaviour.happens('slowReplies')) {
      await wait(behaviour.now.slowMs);
    }
    return behaviour.happens('lostReplies') ? hangUp() : result;
  };

/** Adds `POST /<service>/<name>` for each operation. */
export function operationRoutes(app, bank, service, operations) {
  for (const [name, operate] of Object.entries(operations)) {
    app.post(
      `/${service}/${name}`,
      forPartner(bank, async ({ body }) => ({
        result: (await operate(body)) ?? null,
      })),
    );
  }
}
