import {ErrorCode} from '@dewpost/rules';
import {lacksCredential} from '../addresses/authenticate.js';
import {addressUnavailable, ApiError, notFound, unavailable} from './errors.js';

const toApiError = (error, request) => {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.validation && lacksCredential(request)) {
    return addressUnavailable();
  }
  if (
    error.validationContext === 'params' ||
    error.code === 'FST_ERR_MAX_PARAM_LENGTH'
  ) {
    return notFound();
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    const status = error.statusCode === 413 ? 413 : 400;
    return new ApiError(status, ErrorCode.INVALID_REQUEST, error.message);
  }
  return unavailable('The server cannot answer now', {cause: error});
};

export const answerError = (error, request, reply) => {
  const {status, code, message, reason, retryAfter, cause} = toApiError(
    error,
    request,
  );
  if (cause) {
    request.log.error({err: cause, req: request, code}, 'call failed');
  }
  if (retryAfter) {
    reply.header('retry-after', retryAfter);
  }
  if (status === 401) {
    reply.header('www-authenticate', 'Bearer');
  }
  reply.code(status).send({code, message, reason});
};
