import assert from 'node:assert/strict';

/** Calls the API with `headers`. Each call gives `{status, headers, body}`. */
export const createApi = (httpUrl, headers = {}) => {
  const call = method => async (path, body, options) => {
    const response = await fetch(httpUrl + path, {
      method,
      body: body && JSON.stringify(body),
      ...options,
      headers: {...headers, ...options?.headers},
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson =
      /json/.test(response.headers.get('content-type')) &&
      !response.headers.has('content-disposition');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(bytes) : bytes,
    };
  };
  return {
    get: (path, options) => call('GET')(path, undefined, options),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  };
};

/** The body of a call that must answer `status`. */
export const bodyOf = async (call, status = 200) => {
  const response = await call;
  assert.equal(response.status, status, response.body.message);
  return response.body;
};

export const assertRefused = async (call, status, code, reason) => {
  const {status: actual, body} = await call;
  assert.deepEqual([actual, body.code, body.reason], [status, code, reason]);
};

/** A client that calls as the address that create or change answered with. */
export const asAddress = (httpUrl, issued) => {
  const authorization = `Bearer ${issued.address_id}.${issued.secret}`;
  const api = createApi(httpUrl, {authorization});
  const issue = path => async wish =>
    asAddress(httpUrl, await bodyOf(api.post(path, wish), 201));
  const listed = name => async () =>
    (await bodyOf(api.get(`/v1/${name}`)))[name];
  return {
    ...api,
    ...issued,
    authorization,
    messages: listed('messages'),
    addresses: listed('addresses'),
    domains: listed('domains'),
    open: id => bodyOf(api.get(`/v1/messages/${id}`)),
    entitlement: () => bodyOf(api.get('/v1/entitlement')),
    add: issue('/v1/addresses'),
    change: issue('/v1/addresses/current/change'),
  };
};

export const createAddress = async (httpUrl, wish) =>
  asAddress(
    httpUrl,
    await bodyOf(createApi(httpUrl).post('/v1/addresses', wish), 201),
  );

/** Makes `count` calls at once, and counts the answers by status. */
export const statusesOf = async (count, call) => {
  const counts = {};
  const calls = Array.from({length: count}, (_, index) => call(index));
  for (const {status} of await Promise.all(calls)) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
};
