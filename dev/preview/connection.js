import {CUT_COOKIE} from './cutCookie.js';

/** The line between the browser and the API, which the panel can cut. */
export const createConnection = () => {
  const inFlight = new Set();
  return {
    middleware: (request, response, next) => {
      if (request.headers.cookie?.includes(CUT_COOKIE)) {
        response.destroy();
        return;
      }
      inFlight.add(response);
      response.once('close', () => inFlight.delete(response));
      next();
    },
    dropCalls: () => inFlight.forEach(response => response.destroy()),
  };
};
