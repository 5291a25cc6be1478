import {KIB} from '../units.js';
import {invalidRequest} from './errors.js';

export const MAX_BODY_BYTES = 64 * KIB;

/** Reads every body as JSON, whatever its declared type, and no body as `{}`. */
export const readBodiesAsJson = app => {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', {parseAs: 'string'}, (request, text, done) =>
    parse(request, text.trim() || '{}', (error, body) =>
      done(error && invalidRequest('The body is not valid JSON'), body),
    ),
  );
  // Fastify would refuse a malformed type before any parser saw the body.
  app.addHook('onRequest', ({headers}, reply, done) => {
    headers['content-type'] &&= 'application/json';
    done();
  });
  app.addHook('preValidation', (request, reply, done) => {
    request.body ??= {};
    done();
  });
};
