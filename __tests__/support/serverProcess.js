// Node runs this file itself, since the server's modules are not for Babel.
const support = import('../../server/__tests__/support/server.js');

// Ctrl-C ends Jest, and the disconnect that follows drops the databases.
process.on('SIGINT', () => {});

const starts = Array.from({length: Number(process.argv[2])}, async () =>
  (await support).startTestServer(),
);

process.on('disconnect', () =>
  Promise.allSettled(starts.map(async start => (await start).close())),
);

Promise.all(starts).then(
  servers =>
    process.send({
      servers: servers.map(({httpUrl, smtpPort}) => ({httpUrl, smtpPort})),
    }),
  ({message}) => process.send({failure: message}),
);
