import { MINUTE_S } from '../../../../../rules/time.js';
import { applyOffers, buildIndex } from './build.js';
import { BATCH_ROWS, readChanges, readOffers } from './catalogueReads.js';

const POLL_MS = 500;
const UUID_LENGTH = 36;
const BATCH_LENGTH = BATCH_ROWS * UUID_LENGTH;

// The catalogue keeps its log of changes for an hour.
const MAX_ABSENCE_S = 30 * MINUTE_S;

/** Keeps `index` in step with the catalogue's log of changes. */
export class Follower {
  index;
  /** The index holds every change that had committed by this `{snapshot, atS}`. */
  position;
  /** True during a change too large for a shopper to wait for. */
  isBusy = false;
  #ctx;
  #running = Promise.resolve();
  #next = null;
  #poll;
  #stopping = new AbortController();

  constructor(ctx) {
    this.#ctx = ctx;
  }

  async start() {
    await this.catchUp();
    this.#poll = setInterval(() => this.#schedule(), POLL_MS);
  }

  async stop() {
    clearInterval(this.#poll);
    this.#stopping.abort();
    await this.#running;
  }

  /** Resolves once the index holds every change made so far. */
  catchUp() {
    return this.#schedule().finished;
  }

  /** The same, except that it does not wait for a large change or a failing database. */
  async catchUpBriefly() {
    await (this.isBusy || this.#schedule().finishedOrBusy);
  }

  // Rounds run one at a time, and all who ask during one share the next.
  #schedule() {
    if (!this.#next) {
      const round = {};
      round.finishedOrBusy = new Promise(resolve => (round.release = resolve));
      round.finished = this.#running.then(() => {
        this.#next = null;
        return this.#ctx.db.inLane('general', () => this.#follow(round));
      });
      this.#running = round.finished
        .catch(
          err =>
            this.#stopping.signal.aborted ||
            this.#ctx.log.warn({ err }, 'search is behind the catalogue'),
        )
        .then(() => {
          this.isBusy = false;
          round.release();
        });
      this.#next = round;
    }
    return this.#next;
  }

  async #follow(round) {
    const [ctx, { signal }] = [this.#ctx, this.#stopping];
    signal.throwIfAborted();
    const { ids, wasRewound, ...position } = await readChanges(
      ctx,
      this.position?.snapshot,
    );
    const mustRebuild =
      !this.index ||
      wasRewound ||
      position.atS - this.position.atS > MAX_ABSENCE_S ||
      this.index.removals > this.index.size / 2 + BATCH_ROWS;
    if (mustRebuild || ids.length > BATCH_LENGTH) {
      this.isBusy = true;
      round.release();
      this.#next?.release();
    }
    if (mustRebuild) {
      this.index = await buildIndex(ctx, signal);
    } else {
      for (let at = 0; at < ids.length; at += BATCH_LENGTH) {
        signal.throwIfAborted();
        const batch = ids.slice(at, at + BATCH_LENGTH).match(/.{36}/g);
        await applyOffers(ctx, this.index, await readOffers(ctx, batch));
      }
    }
    this.position = position;
  }
}
