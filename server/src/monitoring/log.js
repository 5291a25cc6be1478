import pino from 'pino';

// Messages are left out: PostgreSQL, parsers and relays quote their input in them.
const describeError = error => ({
  type: error?.constructor?.name,
  code: error?.code,
  responseCode: error?.responseCode,
  constraint: error?.constraint,
  frames: error?.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+/gm),
  cause: error?.cause && describeError(error.cause),
});

export const createLog = level =>
  pino({
    level,
    timestamp: pino.stdTimeFunctions.isoTime,
    serializers: {
      err: describeError,
      req: ({method, routeOptions}) => ({method, route: routeOptions?.url}),
    },
  });
