const {httpUrl, smtpPort} = JSON.parse(process.env.TEST_SERVERS)[
  process.env.JEST_WORKER_ID - 1
];

export {httpUrl as serverUrl, smtpPort};

/** Calls the server past the app, as `address` if there is one. */
export const callServer = async (route, {address, body} = {}) => {
  const [method, path] = route.split(' ');
  const response = await fetch(httpUrl + path, {
    method,
    body: JSON.stringify(body),
    headers: {
      ...(body && {'Content-Type': 'application/json'}),
      ...(address && {
        Authorization: `Bearer ${address.address_id}.${address.secret}`,
      }),
    },
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${route}: ${response.status} ${text}`);
  }
  return text && JSON.parse(text);
};

export const emailsOnServer = async address =>
  (await callServer('GET /v1/addresses', {address})).addresses.map(
    ({email}) => email,
  );

export const mailOnServer = async address =>
  (await callServer('GET /v1/messages', {address})).messages;

export const issueReceipt = async purchase =>
  (await callServer('POST /dev/receipts', {body: {plan: 'week', ...purchase}}))
    .receipt;
