import swagger from '@fastify/swagger';
import {failure} from './schemas.js';

export const serveOpenApi = async app => {
  await app.register(swagger, {
    openapi: {
      info: {title: 'Dewpost', version: '1'},
      components: {
        securitySchemes: {
          address: {
            type: 'http',
            scheme: 'bearer',
            bearerFormat: '<address_id>.<secret>',
          },
        },
      },
      security: [{address: []}],
    },
    transform: ({schema, url}) => ({
      url,
      schema: {...schema, response: {...schema?.response, default: failure}},
    }),
  });
  app.get('/openapi.json', {schema: {hide: true}}, async () => app.swagger());
};
