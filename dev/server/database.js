import {withClient} from '../../server/src/db/connect.js';
import {explainFailure} from '../../server/src/db/explain.js';

const NO_SUCH_DATABASE = '3D000';
const MADE_BY_ANOTHER_PROCESS = ['42P04', '23505'];

/** Runs the SQL that `about(name)` gives from the server's maintenance database. */
const administer = (url, about) => {
  const server = new URL(url);
  const name = decodeURIComponent(server.pathname.slice(1));
  server.pathname = '/postgres';
  return withClient(server.href, client =>
    client.query(about(client.escapeIdentifier(name))),
  );
};

const unless = codes => error => {
  if (!codes.includes(error.code)) {
    throw error;
  }
};

const createIfMissing = async url => {
  const exists = await withClient(url, () => true).catch(
    unless([NO_SUCH_DATABASE]),
  );
  if (!exists) {
    await administer(
      url,
      name => `create database ${name} encoding 'UTF8' template template0`,
    ).catch(unless(MADE_BY_ANOTHER_PROCESS));
  }
};

export const ensureDatabase = url =>
  createIfMissing(url).catch(explainFailure(url));

export const dropDatabase = url =>
  administer(url, name => `drop database if exists ${name} with (force)`);
