import assert from 'node:assert/strict';
import {once} from 'node:events';
import {writeFile} from 'node:fs/promises';
import {get} from 'node:https';
import {after, test} from 'node:test';
import nodemailer from 'nodemailer';
import {writeCertificate} from '../support/certificate.js';
import {scratchFolder} from '../support/folder.js';
import {startTestServer, testServer} from '../support/server.js';
import {until} from '../support/until.js';

const folder = await scratchFolder({after});
const first = await writeCertificate(folder);
const files = {
  TLS_CERT_FILE: first.certFile,
  TLS_KEY_FILE: first.keyFile,
  HTTPS_CERT_FILE: first.certFile,
  HTTPS_KEY_FILE: first.keyFile,
};
const server = await testServer(files);

const sendSecurely = ca =>
  nodemailer
    .createTransport({
      host: '127.0.0.1',
      port: server.smtpPort,
      requireTLS: true,
      tls: {ca},
    })
    .sendMail({
      from: 'a@sender.example',
      to: 'postmaster@dewpost.test',
      text: 'Hello',
    });

const callSecurely = async ca => {
  const [response] = await once(
    get(`${server.httpUrl}/healthz`, {ca, agent: false}),
    'response',
  );
  assert.equal(response.resume().statusCode, 200);
};

/** How many of STARTTLS and HTTPS work for a client that trusts only this certificate. */
const portsServing = async ({cert}) => {
  const outcomes = await Promise.allSettled([
    sendSecurely(cert),
    callSecurely(cert),
  ]);
  return outcomes.filter(({status}) => status === 'fulfilled').length;
};

test("both ports follow the operator's certificate, but not into a broken file", async () => {
  assert.equal(await portsServing(first), 2);

  const renewed = await writeCertificate(folder);
  await until(async () => (await portsServing(renewed)) === 2);
  assert.equal(await portsServing(first), 0);

  await writeFile(first.keyFile, '');
  server.reloadCertificates();
  assert.equal(await portsServing(renewed), 2);
  await assert.rejects(
    startTestServer(files).then(({close}) => close()),
    /_KEY_FILE must be a PEM certificate/,
  );
});
