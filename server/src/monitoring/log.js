import pino from 'pino';
import {describeError} from './describeError.js';

export const createLog = level =>
  pino({
    level,
    timestamp: pino.stdTimeFunctions.isoTime,
    serializers: {
      err: describeError,
      req: ({method, routeOptions}) => ({method, route: routeOptions?.url}),
    },
  });
