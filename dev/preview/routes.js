import Fastify from 'fastify';
import {samples} from '../samples/index.js';
import {createSignUp} from './signUp.js';

const text = {type: 'string', minLength: 1, maxLength: 320};

const bodyOf = (...names) => ({
  type: 'object',
  required: names,
  properties: Object.fromEntries(names.map(name => [name, text])),
});

const sampleName = {
  type: 'object',
  properties: {name: {enum: Object.keys(samples)}},
};

/** What the panel cannot do from a browser. Mounted at /preview. */
export const createRoutes = async ({smtp, sendMail, cutLink}) => {
  const signUp = createSignUp({sendMail});
  const app = Fastify();

  app.setErrorHandler((error, request, reply) =>
    error.responseCode
      ? reply
          .code(422)
          .send({message: `The server refused it: ${error.response}`})
      : reply.send(error),
  );

  app.get('/smtp', async () => smtp);

  app.post('/links/:link/cut', async ({params}) => {
    cutLink(params.link);
    return {};
  });

  app.post(
    '/samples/:name',
    {schema: {params: sampleName, body: bodyOf('to')}},
    async ({params, body}) => {
      const sample = await samples[params.name]();
      await sendMail({...sample, to: {address: body.to}});
      return {subject: sample.subject};
    },
  );

  app.post('/sign-up', {schema: {body: bodyOf('email')}}, async ({body}) => {
    await signUp.mailCode(body.email);
    return {};
  });

  app.post(
    '/sign-up/confirm',
    {schema: {body: bodyOf('email', 'code')}},
    async ({body}, reply) => {
      const message = signUp.redeem(body.email, body.code);
      return message ? reply.code(422).send({message}) : {};
    },
  );

  await app.ready();
  return (request, response) => app.routing(request, response);
};
