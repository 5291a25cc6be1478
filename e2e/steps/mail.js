import {readFile} from 'node:fs/promises';
import {becomes} from './becomes.js';

const rows = user => user.onTop(user.app.getByTestId('mail-row'));

export const row = (user, subject) => rows(user).filter({hasText: subject});

/** The list recycles its rows, so only their places tell the order. */
export const subjects = user =>
  rows(user).evaluateAll(elements =>
    elements
      .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
      .map(({ariaLabel}) => ariaLabel.replace(/^Unread, /, '').split(', ')[1]),
  );

export const seeMail = (user, expected) =>
  becomes(() => subjects(user), expected);

export const openMail = async (user, subject) => {
  await row(user, subject).click();
  await user.find('heading', subject).waitFor();
};

export const mailView = user =>
  user.app.getByTitle('Message text').contentFrame();

export const saveFile = async (user, button) => {
  const [download] = await Promise.all([
    user.page.waitForEvent('download'),
    user.press(button),
  ]);
  return {
    name: download.suggestedFilename(),
    bytes: await readFile(await download.path()),
  };
};

/** Keeps a finger on the row until `meanwhile(point)` has ended. */
const touch = async (user, subject, meanwhile) => {
  const target = row(user, subject);
  const position = {x: 320, y: 24};
  await target.hover({position});
  const {x, y} = await target.boundingBox();
  await user.page.mouse.down();
  await meanwhile({x: x + position.x, y: y + position.y});
  await user.page.mouse.up();
};

export const swipe = (user, subject, distance) =>
  touch(user, subject, ({x, y}) =>
    user.page.mouse.move(x - distance, y, {steps: 5}),
  );

export const longPress = (user, subject) =>
  touch(user, subject, () => user.find('dialog').waitFor());
