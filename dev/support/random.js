import { createHash } from 'node:crypto';

/** Random choices that are the same every time for the same seed. */
export function seededRandom(seed) {
  let draws = 0;
  const fraction = () =>
    createHash('sha1').update(`${seed}:${draws++}`).digest().readUIntBE(0, 6) /
    2 ** 48;
  const integer = (least, most) =>
    least + Math.floor(fraction() * (most - least + 1));
  return {
    fraction,
    integer,
    chance: probability => probability > 0 && fraction() < probability,
    pick: choices => choices[integer(0, choices.length - 1)],
  };
}
