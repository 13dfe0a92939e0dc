import { MINUTE_S } from '../../../../rules/time.js';
import { withinTime } from '../../../platform/providers.js';
import { remembered } from '../../../platform/remembered.js';
import { partner } from './partners.js';

const PATIENCE_MS = 1500;
const NO_OPTIONS = { banks: [], emi: [], down: [] };

const lastGiven = new WeakMap();

/** The gateway's banks, EMI plans and downtimes. */
export const gatewayOptions = remembered(MINUTE_S, async ctx => {
  const options = await partner(ctx, 'gateway').listOptions();
  lastGiven.set(ctx.providers, options);
  return options;
});

/** The same, without waiting long or failing: other ways to pay still work while the gateway is away. */
export const gatewayOptionsIfAny = ctx =>
  withinTime(gatewayOptions(ctx), PATIENCE_MS).catch(
    () => lastGiven.get(ctx.providers) ?? NO_OPTIONS,
  );
