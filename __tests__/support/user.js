import {AccessibilityInfo, StyleSheet} from 'react-native';
import {fireEvent, screen, within} from '@testing-library/react-native/pure';
import {settle} from './time';

const CONTROL = /button|link|radio|switch|tab$/;

const textOf = node =>
  typeof node === 'string' ? node : node.children.map(textOf).join('');

export const dialog = () => screen.root.findAllByType('Modal')[0];

/** A control by its name. An open dialog covers all others. */
export const control = name =>
  within(dialog() ?? screen.root).getByRole(CONTROL, {name});

export const fire = async (element, event, ...details) => {
  fireEvent(element, event, ...details);
  await settle();
};

/** Taps each named control in turn. */
export const tap = async (...names) => {
  for (const name of names) {
    const target = control(name);
    expect(target).toBeEnabled();
    await fire(target, 'press');
  }
};

export const field = label => screen.getByLabelText(label);

export const type = (label, text) => fire(field(label), 'changeText', text);

export const typeByKey = async (label, text) => {
  for (let length = 1; length <= text.length; length += 1) {
    await type(label, text.slice(0, length));
  }
};

/** Every text in view, one to a line. */
export const shown = () => screen.queryAllByText(/./).map(textOf).join('\n');

export const shownAddress = () => textOf(screen.getByTestId('address'));

// The list recycles its cells, so their order in the tree says nothing.
const topOf = node =>
  node ? (StyleSheet.flatten(node.props.style)?.top ?? topOf(node.parent)) : 0;

const rows = () =>
  screen.queryAllByTestId('mail-row').sort((a, b) => topOf(a) - topOf(b));

export const expectRows = (...texts) =>
  expect(rows().map(textOf)).toEqual(
    texts.map(text => expect.stringContaining(text)),
  );

export const isLoading = () => screen.queryByRole('progressbar') !== null;

export const announced = () =>
  AccessibilityInfo.announceForAccessibility.mock.calls.flat();

export const switchTo = ({email}) => tap(new RegExp(`^${email}`));
