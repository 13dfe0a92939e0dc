/* eslint-disable no-bitwise -- See steps.js. */
import { STEPS, stepsReached } from '../indexing/steps.js';
import { PASSES } from './filters.js';

const STEPS_OF_FACET = new Map();
STEPS.forEach(({ facet }, place) =>
  STEPS_OF_FACET.set(facet, STEPS_OF_FACET.get(facet) | (1 << place)),
);

/** Counts every facet. A group's variants come one after the other, and it counts once for each choice. */
export class Tally {
  /** By place in STEPS. */
  steps = STEPS.map(() => 0);
  /** The catalogue's values that have a count. */
  met = [];
  /** The groups that pass every filter. */
  total = 0;
  #passedGroup = -1;
  #group = -1;
  #groupSteps = 0;

  constructor(index, filters) {
    const { length } = index.facetValues.byId;
    const both = new Int32Array(2 * length);
    this.index = index;
    // By a filter's place, what a document that fails only that filter still counts for.
    this.facetIds = filters.map(({ facet }) =>
      index.facetValues.idOfFacet(facet),
    );
    this.facetSteps = filters.map(
      ({ facet }) => STEPS_OF_FACET.get(facet) ?? 0,
    );
    /** By the id of a facet's value. */
    this.values = both.subarray(0, length);
    this.lastGroups = both.subarray(length).fill(-1);
  }

  add(doc, verdict, priceP) {
    const { index, values, lastGroups } = this;
    const { byId } = index.facetValues;
    const { items } = index.values;
    const group = index.group[doc];
    const passes = verdict === PASSES;
    if (passes && group !== this.#passedGroup) {
      this.#passedGroup = group;
      this.total++;
    }

    const facetId = passes ? -1 : this.facetIds[verdict];
    const facetIdOf = index.facetValues.facetIdOfValue.items;
    const isInStock = index.isInStock[doc] === 1;
    const end = index.valuesStart[doc + 1];
    for (let at = index.valuesStart[doc]; at < end; at++) {
      const id = items[at];
      if (
        (passes || facetIdOf[id] === facetId) &&
        lastGroups[id] !== group &&
        (isInStock || !byId[id].attribute)
      ) {
        lastGroups[id] = group;
        if (values[id]++ === 0) {
          this.met.push(byId[id]);
        }
      }
    }

    const reached =
      (priceP === index.priceP[doc]
        ? index.steps[doc]
        : stepsReached(index, doc, priceP)) &
      (passes ? -1 : this.facetSteps[verdict]);
    const counted = group === this.#group ? this.#groupSteps : 0;
    for (let fresh = reached & ~counted; fresh !== 0; fresh &= fresh - 1) {
      this.steps[31 - Math.clz32(fresh & -fresh)]++;
    }
    this.#group = group;
    this.#groupSteps = counted | reached;
  }
}
