import {Linking} from 'react-native';
import {resetWire} from './wire';

expect.extend(require('@testing-library/react-native/matchers'));

// Hermes lacks it, so the app must bring its own.
delete Intl.PluralRules;

Linking.openURL.mockResolvedValue();

const complaints = ['error', 'warn'].map(level => jest.spyOn(console, level));

// React takes a stack for each element, which is slow at Jest's 100 frames.
Error.stackTraceLimit = 8;

// Generous for a busy machine: no test waits for real time to pass.
jest.setTimeout(120_000);

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  resetWire();
});

afterEach(() => complaints.forEach(log => expect(log).not.toHaveBeenCalled()));
