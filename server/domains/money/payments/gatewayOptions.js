import { MINUTE_S } from '../../../../rules/time.js';
import { remembered } from '../../../platform/remembered.js';
import { partner } from './partners.js';

/** The gateway's banks, EMI plans and downtimes. */
export const gatewayOptions = remembered(MINUTE_S, async ctx =>
  partner(ctx, 'gateway').listOptions(),
);

/** The same, or nothing: other ways to pay still work while the gateway is away. */
export const gatewayOptionsIfAny = ctx =>
  gatewayOptions(ctx).catch(() => ({ banks: [], emi: [], down: [] }));
