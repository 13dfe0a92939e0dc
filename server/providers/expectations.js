import { setTimeout as wait } from 'node:timers/promises';
import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import { object, enumOf, string } from '../platform/schemas.js';

const ASK_EVERY_S = 2;
const PATIENCE_S = 300;

const ajv = addFormats(new Ajv({ removeAdditional: true }));

export const address = { type: 'string', format: 'uri' };
export const some = items => ({ type: 'array', items, minItems: 1 });
export const exactly = value => ({ enum: [value] });
export const nothing = { type: 'null' };

export function expectThat(holds, complaint) {
  if (!holds) {
    throw new Error(complaint);
  }
}

const withoutNulls = (key, value) =>
  key && value === null ? undefined : value;

/** Gives the answer if it fits the schema. A Date counts as its text, and a null field as absent. */
export function expectShape(answer, schema) {
  const given = JSON.stringify(answer ?? null, withoutNulls);
  if (!ajv.validate(schema, JSON.parse(given))) {
    const [{ instancePath, message, params }] = ajv.errors;
    const wanted = params.allowedValues?.join(' or ');
    const complaint = wanted ? `must be ${wanted}` : message;
    throw new Error(
      `answer${instancePath} ${complaint}: ${given.slice(0, 300)}`,
    );
  }
  return answer;
}

/** Repeats `ask` until `isFinal(answer)`. */
export async function finalAnswer(ask, isFinal) {
  for (let waitedS = 0; waitedS < PATIENCE_S; waitedS += ASK_EVERY_S) {
    const answer = await ask();
    if (isFinal(answer)) {
      return answer;
    }
    await wait(ASK_EVERY_S * 1000);
  }
  throw new Error(`there was no final answer in ${PATIENCE_S} s`);
}

export const isDecided = answer => answer?.outcome !== 'pending';

/** Sends one order until it succeeds, and then once more, which must not make a second. */
export async function expectOneOrder(send) {
  const outcome = enumOf(['success']);
  const { ref } = expectShape(
    await finalAnswer(send, isDecided),
    object({ outcome, ref: string }),
  );
  return expectShape(await send(), object({ outcome, ref: exactly(ref) }));
}
