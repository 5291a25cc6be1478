import {createRate} from '../http/rates.js';
import {clientOf} from '../limits/clients.js';
import {HOUR} from '../units.js';
import {authenticate, callerOf, credentialOf} from './authenticate.js';
import {addAddress, changeAddress, createFirstAddress} from './create.js';
import {listAddresses} from './list.js';
import {removeAddress} from './remove.js';
import {issueOnce} from './replay.js';
import * as schemas from './schemas.js';

export const addressRoutes = (app, context) => {
  const {SHARED_DOMAINS, CLIENT_CREATES_PER_HOUR} = context.settings;
  const countCreate = createRate(
    CLIENT_CREATES_PER_HOUR,
    HOUR,
    'new addresses',
  );

  const issue = async (request, reply, credential, make) => {
    await countCreate(clientOf(request.ip));
    const key = request.headers['idempotency-key'];
    const scope = [request.routeOptions.url, credential];
    reply.code(201);
    return issueOnce(context, {key, scope}, hashes =>
      make({wish: request.body, hashes}),
    );
  };

  // The credential is checked last, because a replay may carry a retired one.
  const issueToCaller = (request, reply, make) => {
    const credential = credentialOf(request);
    return issue(request, reply, credential, async order =>
      make(context, await authenticate(context, credential), order),
    );
  };

  app.get('/v1/shared-domains', {schema: schemas.sharedDomains}, async () => ({
    domains: SHARED_DOMAINS,
  }));

  app.post('/v1/addresses', {schema: schemas.create}, async (request, reply) =>
    request.headers.authorization === undefined
      ? issue(request, reply, null, order => createFirstAddress(context, order))
      : issueToCaller(request, reply, addAddress),
  );

  app.post(
    '/v1/addresses/current/change',
    {schema: schemas.change},
    async (request, reply) => issueToCaller(request, reply, changeAddress),
  );

  app.get('/v1/addresses', {schema: schemas.list}, async request => ({
    addresses: await listAddresses(context, await callerOf(context, request)),
  }));

  app.delete(
    '/v1/addresses/:id',
    {schema: schemas.remove},
    async (request, reply) => {
      const caller = await callerOf(context, request);
      await removeAddress(context, caller, request.params.id);
      reply.code(204);
    },
  );
};
