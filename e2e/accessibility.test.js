import assert from 'node:assert/strict';
import {after, describe, test} from 'node:test';
import axe from 'axe-core';
import {layoutFaults} from './screenshots/layoutFaults.js';
import {LOOKS} from './screenshots/looks.js';
import {TOURS} from './screenshots/tours/index.js';
import {walk} from './screenshots/walk.js';
import {startStack} from './support/stack.js';

const stack = await startStack();
after(stack.close);

// Safe areas change no width, and older versions of Chromium cannot set them.
const look = {...LOOKS.german, insets: null};

/** Runs in the page. The only frame is a sender's own mail. */
const seriousViolations = async () => {
  const {violations} = await window.axe.run(
    {exclude: ['iframe']},
    {
      elementRef: true,
      iframes: false,
      preload: false,
      resultTypes: ['violations'],
    },
  );
  // These two show more than their label: a row its age and first words, and an
  // address's chip its count. That rule wants all of it in the name, in order.
  const isExempt = (rule, {element}) =>
    rule === 'label-content-name-mismatch' &&
    element.matches('[data-testid=mail-row], [role=tab][aria-label*="@"]');
  return violations
    .filter(({impact}) => ['serious', 'critical'].includes(impact))
    .flatMap(({id, nodes}) =>
      nodes
        .filter(node => !isExempt(id, node))
        .map(({html}) => `${id}: ${html}`),
    );
};

describe('in German at 320 points wide', {concurrency: 3}, () => {
  for (const [title, tour] of Object.entries(TOURS)) {
    test(`every scene of ${title} is accessible, and fits`, async () => {
      const faults = [];
      const visit = async (scene, page) => {
        if (await page.evaluate(() => !window.axe)) {
          await page.evaluate(axe.source);
        }
        for (const check of [seriousViolations, layoutFaults]) {
          const found = await page.evaluate(check);
          faults.push(...found.map(fault => `${scene}: ${fault}`));
        }
      };
      await walk(stack, {tour, look, visit});
      assert.deepEqual(faults, []);
    });
  }
});

test('the layout check finds each kind of fault', async () => {
  const page = await stack.browser.newPage();
  await page.setContent(`
    <button style="width:60px;height:40px">Flat</button>
    <div style="width:20px;overflow:hidden">
      <div dir="auto" style="width:90px">Wide</div>
      <div dir="auto" style="overflow-wrap:anywhere">Posteingang</div>
    </div>`);
  assert.deepEqual(await page.evaluate(layoutFaults), [
    'small target: Flat',
    'overflow: Wide',
    'broken word: Posteingang',
  ]);
});
