import {readFileSync} from 'node:fs';
import {freshPhone, PLATFORMS} from './mocks/phone';

const contract = readFileSync(`${__dirname}/../../docs/services.md`, 'utf8')
  .split(/^## /m)
  .find(section => section.startsWith("The phone's services"));

const documentedMembers = contract
  .match(/^\|[^|]+/gm)
  .flatMap(cell => [...cell.matchAll(/`(?:<(\w+)|([\w.]+)\()/g)])
  .map(([, component, method]) => component ?? method);

test.each(PLATFORMS)('%s has each documented service, and no other', os => {
  freshPhone(os);
  const {nativeServices} = require('../../src/native');
  const members = Object.entries(nativeServices).flatMap(([name, service]) =>
    typeof service === 'function' || /^[A-Z]/.test(name)
      ? name
      : Object.keys(service).map(member => `${name}.${member}`),
  );
  expect(members.sort()).toEqual(documentedMembers.sort());
});
