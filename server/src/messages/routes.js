import {credentialOf} from '../addresses/authenticate.js';
import {createOpener, readAttachment, readSource} from './content.js';
import {deleteMessage, markMessage} from './edit.js';
import {findMessage, findWithContent, findWithParts} from './find.js';
import {listMessages} from './list.js';
import {createReplyBudget, JSON_TYPE, sendDownload} from './replies.js';
import * as schemas from './schemas.js';

const MESSAGE = '/v1/messages/:id';

export const messageRoutes = (app, context) => {
  const reserve = createReplyBudget(context);
  const open = createOpener(context);
  const {responseCache} = context;

  app.get('/v1/messages', {schema: schemas.list}, async (request, reply) => {
    const {after, wait = 0} = request.query;
    reply.type(JSON_TYPE);
    await listMessages(context, credentialOf(request), {
      after: after ? Number(after) : null,
      seconds: Number(wait),
      reply,
    });
    return reply;
  });

  app.get(MESSAGE, {schema: schemas.open}, async (request, reply) => {
    const cacheKey = `message ${request.params.id}`;
    const cached = responseCache.getEntry(cacheKey);
    const message = await findWithContent(context, request, cached?.revision);
    reply.type(JSON_TYPE);
    if (message.revision === cached?.revision) {
      reserve(reply, cached.bytes.length);
      return cached.bytes;
    }
    reserve(reply, message.body?.length ?? message.size);
    const bytes = await open(message);
    responseCache.setEntry(cacheKey, {revision: message.revision, bytes});
    return bytes;
  });

  app.patch(MESSAGE, {schema: schemas.mark}, async (request, reply) => {
    const message = await findMessage(context, request);
    await markMessage(context, message, request.body.read);
    reply.code(204);
  });

  app.delete(MESSAGE, {schema: schemas.remove}, async (request, reply) => {
    await deleteMessage(context, await findMessage(context, request));
    reply.code(204);
  });

  app.get(
    `${MESSAGE}/source`,
    {schema: schemas.source},
    async (request, reply) => {
      const message = await findMessage(context, request);
      reserve(reply, message.size);
      return sendDownload(reply, {
        filename: 'message.eml',
        contentType: 'message/rfc822',
        content: await readSource(context, message),
      });
    },
  );

  app.get(
    `${MESSAGE}/attachments/:attachment_id`,
    {schema: schemas.attachment},
    async (request, reply) => {
      const message = await findWithParts(context, request);
      reserve(reply, message.size);
      const id = request.params.attachment_id;
      return sendDownload(reply, await readAttachment(context, message, id));
    },
  );
};
