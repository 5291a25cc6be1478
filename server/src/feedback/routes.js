import {FEEDBACK_LENGTH, feedbackProblem, foldFeedback} from '@dewpost/rules';
import {callerOf} from '../addresses/authenticate.js';
import {withDevice} from '../devices/lock.js';
import {MAX_BODY_BYTES} from '../http/bodies.js';
import {invalidRequest} from '../http/errors.js';
import {createRate} from '../http/rates.js';
import {byId, fields, nullable, storable} from '../http/schemas.js';
import {clientOf} from '../limits/clients.js';
import {HOUR} from '../units.js';
import {forwardSoon} from './forward.js';

const schema = {
  summary: 'Send feedback to the operator',
  body: fields(
    {body: storable(MAX_BODY_BYTES), app_version: nullable(storable(100))},
    ['body'],
  ),
  response: {201: byId},
};

const checkedBody = typed => {
  const body = foldFeedback(typed);
  const reason = feedbackProblem(body);
  if (reason) {
    const {min, max} = FEEDBACK_LENGTH;
    throw invalidRequest(`Feedback takes ${min} to ${max} characters`, {
      reason,
    });
  }
  return body;
};

export const feedbackRoutes = (app, context) => {
  const {settings, clock} = context;
  const [countForDevice, countForClient] = [
    settings.DEVICE_FEEDBACK_PER_HOUR,
    settings.CLIENT_FEEDBACK_PER_HOUR,
  ].map(limit => createRate(limit, HOUR, 'feedback messages'));

  app.post('/v1/feedback', {schema}, async (request, reply) => {
    const caller = await callerOf(context, request);
    const body = checkedBody(request.body.body);
    await countForDevice(caller.device_id);
    await countForClient(clientOf(request.ip));
    const feedback = await withDevice(context, caller, (tx, device) =>
      tx.row(
        `insert into feedback (device_id, body, app_version, created_at, forward_at)
         values ($1, $2, $3, $4, $4) returning id`,
        [device.id, body, request.body.app_version, clock.now()],
      ),
    );
    forwardSoon(context);
    reply.code(201);
    return feedback;
  });
};
