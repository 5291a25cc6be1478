import {PLANS} from '@dewpost/rules';
import {callerOf} from '../addresses/authenticate.js';
import {MAX_BODY_BYTES} from '../http/bodies.js';
import {createRate} from '../http/rates.js';
import {
  answer,
  boolean,
  fields,
  nullable,
  oneOf,
  storable,
  time,
} from '../http/schemas.js';
import {MINUTE} from '../units.js';
import {readEntitlement, redeemReceipt} from './entitlement.js';

const response = {
  200: answer({
    is_premium: boolean,
    plan: nullable(oneOf(PLANS)),
    expires_at: nullable(time),
    renews: boolean,
  }),
};

const read = {summary: "Get the device's entitlement", response};

const redeem = {
  summary: 'Have a store receipt verified',
  body: fields({receipt: storable(MAX_BODY_BYTES, 1)}, ['receipt']),
  response,
};

export const subscriptionRoutes = (app, context) => {
  const limit = context.settings.DEVICE_RECEIPTS_PER_MINUTE;
  const countReceipt = createRate(limit, MINUTE, 'receipts');

  app.get('/v1/entitlement', {schema: read}, async request =>
    readEntitlement(context, await callerOf(context, request)),
  );

  app.put('/v1/entitlement', {schema: redeem}, async request => {
    const caller = await callerOf(context, request);
    await countReceipt(caller.device_id);
    await redeemReceipt(context, caller, request.body.receipt);
    return readEntitlement(context, caller);
  });
};
