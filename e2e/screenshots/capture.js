import path from 'node:path';
import {startStack} from '../support/stack.js';
import {captureLook} from './captureLook.js';
import {LOOKS} from './looks.js';
import {captureShowcase} from './showcase.js';

const ROOT = path.join(import.meta.dirname, '../..');
const CHOICES = [...Object.keys(LOOKS), 'readme'];

const asked = process.argv.slice(2).map(name => name.toLowerCase());
const unknown = asked.find(name => !CHOICES.includes(name));
if (unknown) {
  console.error(
    `No look is called ${unknown}. Choose from: ${CHOICES.join(', ')}.`,
  );
  process.exit(1);
}

for (const name of asked.length > 0 ? asked : CHOICES) {
  const look = LOOKS[name];
  const folder = look ? `build/screenshots/${name}` : 'screenshots';
  const target = path.join(ROOT, folder);
  // A server each, so that every look can claim the same names.
  const stack = await startStack();
  await (
    look ? captureLook(stack, look, target) : captureShowcase(stack, target)
  ).finally(stack.close);
  console.log(`Wrote ${folder}/`);
}
