import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {withClient} from '../../src/db/connect.js';
import {describeError} from '../../src/monitoring/describeError.js';
import {createTestDatabase} from '../support/database.js';

const {url, drop} = await createTestDatabase();
after(drop);

const failureOf = query =>
  withClient(url, client => client.query(query)).catch(describeError);

test('a refused row is described by its place, and not by its content', async () => {
  const described = await failureOf(`
    create table notes (subject text, sender text not null);
    insert into notes values ('hush', null)`);
  const {code, table, column} = described;
  assert.deepEqual([code, table, column], ['23502', 'notes', 'sender']);
  assert.doesNotMatch(
    JSON.stringify([described, await failureOf("select 'hush'::uuid")]),
    /hush/,
  );
});

test("the driver's errors that have no code keep their sentence", async () => {
  const {message} = await failureOf({
    text: 'select pg_sleep(60)',
    query_timeout: 1,
  });
  assert.equal(message, 'Query read timeout');
});

test("whatever a publisher's module throws can be described", () => {
  const circular = new TypeError('hush');
  circular.cause = circular;
  assert.deepEqual(
    [circular, 'hush', null].map(thrown => describeError(thrown).type),
    ['TypeError', 'String', undefined],
  );
});
