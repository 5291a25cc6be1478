import {ErrorCode} from '@dewpost/rules';

export class ApiError extends Error {
  constructor(status, code, message, {reason, retryAfter, cause} = {}) {
    super(message, {cause});
    this.status = status;
    this.code = code;
    this.reason = reason;
    this.retryAfter = retryAfter;
  }
}

const refusal =
  (status, code, usualMessage) =>
  (message = usualMessage, details = {}) =>
    new ApiError(status, code, message, details);

const invalidName = (code, what) => reason =>
  new ApiError(400, code, `Invalid ${what}: ${reason.replaceAll('_', ' ')}`, {
    reason,
  });

export const invalidRequest = refusal(400, ErrorCode.INVALID_REQUEST);
export const invalidLocalPart = invalidName(
  ErrorCode.INVALID_LOCAL_PART,
  'name',
);
export const invalidDomain = invalidName(ErrorCode.INVALID_DOMAIN, 'domain');
export const invalidReceipt = refusal(
  400,
  ErrorCode.INVALID_RECEIPT,
  'The store does not know this receipt',
);
export const addressUnavailable = refusal(
  401,
  ErrorCode.ADDRESS_UNAVAILABLE,
  'This address is no longer available',
);
export const premiumRequired = refusal(403, ErrorCode.PREMIUM_REQUIRED);
export const notFound = refusal(404, ErrorCode.NOT_FOUND, 'Not found');
export const addressTaken = refusal(
  409,
  ErrorCode.ADDRESS_TAKEN,
  'Address taken',
);
export const limitReached = refusal(
  409,
  ErrorCode.LIMIT_REACHED,
  'Limit reached',
);
export const lastAddress = refusal(
  409,
  ErrorCode.LAST_ADDRESS,
  'A device keeps at least one address',
);
export const rateLimited = refusal(429, ErrorCode.RATE_LIMITED);
export const unavailable = refusal(503, ErrorCode.UNAVAILABLE);
export const billingUnavailable = refusal(503, ErrorCode.BILLING_UNAVAILABLE);
export const dnsUnavailable = refusal(503, ErrorCode.DNS_UNAVAILABLE);
