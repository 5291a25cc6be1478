import {unavailable} from '../http/errors.js';
import {answer, string} from '../http/schemas.js';

export const healthRoutes = (app, {db, isReceiving}) => {
  const schema = {
    summary: 'Check that the database and SMTP are up',
    security: [],
    response: {200: answer({status: string})},
  };
  app.get('/healthz', {schema}, async () => {
    await db.rows('select');
    if (!isReceiving()) {
      throw unavailable('SMTP is not listening');
    }
    return {status: 'ok'};
  });
};
