import {PLANS} from '@dewpost/rules';
import {
  answer,
  boolean,
  fields,
  integer,
  listOf,
  oneOf,
  string,
} from '../../server/src/http/schemas.js';
import {fromNoForeignPage, fromThisMachine} from './guards.js';

// A phone on the network buys and gets its pushes here too.
const open = schema => ({onRequest: fromNoForeignPage, schema});
const local = schema => ({
  onRequest: [fromNoForeignPage, fromThisMachine],
  schema,
});

const advance = answer({
  advance_days: {type: 'number', minimum: 0, maximum: 3650},
});
const purchase = answer({plan: oneOf(PLANS)}, {renews: boolean});
const zone = fields({
  mx: listOf(answer({exchange: string, priority: integer})),
  txt: listOf(listOf(string)),
  error: string,
});

export const devRoutes = (
  app,
  {clock, verifier, resolver, pushSender},
  runDueJobs,
) => {
  app.post('/dev/clock', local({body: advance}), async ({body}) => {
    await clock.advance(body.advance_days);
    await runDueJobs();
    return {now: clock.now()};
  });

  app.post('/dev/receipts', open({body: purchase}), async ({body}) => ({
    receipt: await verifier.issue(body),
  }));

  app.put('/dev/dns/*', local({body: zone}), async ({params, body}) => {
    await resolver.publish(params['*'], body);
    return body;
  });

  app.get('/dev/pushes', open(), async () => ({pushes: pushSender.pushes}));
};
