import {PLANS} from '@dewpost/rules';
import {notFound} from '../../server/src/http/errors.js';
import {
  answer,
  boolean,
  fields,
  integer,
  listOf,
  oneOf,
  string,
} from '../../server/src/http/schemas.js';
import {isLoopback} from '../../server/src/limits/clients.js';
import {PREVIEW_ORIGIN} from './cors.js';

// A web page's request also comes from loopback, so its origin counts as well.
const fromThisMachine = async ({socket, headers: {origin}}) => {
  if (
    !isLoopback(socket.remoteAddress) ||
    (origin && !PREVIEW_ORIGIN.test(origin))
  ) {
    throw notFound();
  }
};

const local = body => ({onRequest: fromThisMachine, schema: {body}});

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
  app.post('/dev/clock', local(advance), async ({body}) => {
    await clock.advance(body.advance_days);
    await runDueJobs();
    return {now: clock.now()};
  });

  app.post('/dev/receipts', {schema: {body: purchase}}, async ({body}) => ({
    receipt: await verifier.issue(body),
  }));

  app.put('/dev/dns/*', local(zone), async ({params, body}) => {
    await resolver.publish(params['*'], body);
    return body;
  });

  app.get('/dev/pushes', async () => ({pushes: pushSender.pushes}));
};
