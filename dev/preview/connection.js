import {NO_LINK, linkIn} from './linkCookie.js';

/** The links between browsers and the API, which the panel can cut. */
export const createConnection = () => {
  // A cut link stays cut, because a browser resends a dropped call unasked.
  const cutLinks = new Set([NO_LINK]);
  const inFlight = new Map();
  return {
    middleware: (request, response, next) => {
      const link = linkIn(request.headers.cookie);
      if (cutLinks.has(link)) {
        response.destroy();
        return;
      }
      inFlight.set(response, link);
      response.once('close', () => inFlight.delete(response));
      next();
    },
    cutLink: cut => {
      cutLinks.add(cut);
      inFlight.forEach((link, response) => link === cut && response.destroy());
    },
  };
};
