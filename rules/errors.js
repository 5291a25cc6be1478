/** The `code` of each error that the API answers with. */
export const ErrorCode = {
  INVALID_REQUEST: 'invalid_request',
  INVALID_LOCAL_PART: 'invalid_local_part',
  INVALID_DOMAIN: 'invalid_domain',
  INVALID_RECEIPT: 'invalid_receipt',
  ADDRESS_UNAVAILABLE: 'address_unavailable',
  PREMIUM_REQUIRED: 'premium_required',
  NOT_FOUND: 'not_found',
  ADDRESS_TAKEN: 'address_taken',
  LIMIT_REACHED: 'limit_reached',
  LAST_ADDRESS: 'last_address',
  RATE_LIMITED: 'rate_limited',
  UNAVAILABLE: 'unavailable',
  BILLING_UNAVAILABLE: 'billing_unavailable',
  DNS_UNAVAILABLE: 'dns_unavailable',
};
