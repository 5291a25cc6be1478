import {callerOf} from '../addresses/authenticate.js';
import {notFound, premiumRequired} from '../http/errors.js';
import {createRate} from '../http/rates.js';
import {MINUTE} from '../units.js';
import {checkDomain} from './check.js';
import {addDomain, findDomain, listDomains, removeDomain} from './claims.js';
import {presentDomain} from './present.js';
import * as schemas from './schemas.js';

export const domainRoutes = (app, context) => {
  const {db, settings} = context;
  const countCheck = createRate(
    settings.DEVICE_VERIFIES_PER_MINUTE,
    MINUTE,
    'DNS checks',
  );

  const allowLookUp = caller => {
    if (!caller.is_premium) {
      throw premiumRequired('Private domains need Premium');
    }
    return countCheck(caller.device_id);
  };

  app.get('/v1/domains', {schema: schemas.list}, async request => {
    const caller = await callerOf(context, request);
    const domains = await listDomains(db, caller);
    return {domains: domains.map(own => presentDomain(context, caller, own))};
  });

  app.post('/v1/domains', {schema: schemas.add}, async (request, reply) => {
    const caller = await callerOf(context, request);
    await allowLookUp(caller);
    const domain = await addDomain(context, caller, request.body.name);
    reply.code(201);
    return presentDomain(context, caller, domain);
  });

  app.post(
    '/v1/domains/:id/verify',
    {schema: schemas.verify},
    async request => {
      const caller = await callerOf(context, request);
      const claim = await findDomain(db, caller, request.params.id);
      await allowLookUp(caller);
      const domain = await checkDomain(context, claim, {countsFailure: false});
      if (!domain) {
        throw notFound();
      }
      return presentDomain(context, caller, domain);
    },
  );

  app.delete(
    '/v1/domains/:id',
    {schema: schemas.remove},
    async (request, reply) => {
      const caller = await callerOf(context, request);
      await removeDomain(context, caller, request.params.id);
      reply.code(204);
    },
  );
};
