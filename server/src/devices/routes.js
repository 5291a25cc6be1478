import {callerOf} from '../addresses/authenticate.js';
import * as schemas from './schemas.js';
import {deleteDevice, updateDevice} from './store.js';

export const deviceRoutes = (app, context) => {
  app.patch('/v1/device', {schema: schemas.update}, async (request, reply) => {
    await updateDevice(context, await callerOf(context, request), request.body);
    reply.code(204);
  });

  app.delete('/v1/device', {schema: schemas.remove}, async (request, reply) => {
    await deleteDevice(context, await callerOf(context, request));
    reply.code(204);
  });
};
