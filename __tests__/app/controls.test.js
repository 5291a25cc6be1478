import {screen} from '@testing-library/react-native/pure';
import {addDomain} from '../support/domains';
import {tap} from '../support/user';
import {mailTo, startFree, startPremium} from '../support/world';

const STATES = {radio: 'checked', switch: 'checked', tab: 'selected'};

const isControl = ({type, props}) =>
  typeof type === 'string' &&
  Boolean(props.onClick ?? props.onPress) &&
  props.accessible !== false;

const expectControlsToSpeak = () => {
  const controls = screen.root.findAll(isControl);
  expect(controls).not.toHaveLength(0);
  controls.forEach(control => {
    const {role, accessibilityState} = control.props;
    expect(role).toBeDefined();
    expect(control).toHaveAccessibleName();
    if (STATES[role]) {
      expect(accessibilityState[STATES[role]]).toEqual(expect.any(Boolean));
    }
  });
};

const visit = async (...names) => {
  for (const name of names) {
    await tap(name);
    expectControlsToSpeak();
    await tap('Back');
  }
};

test("every control on a free user's screens has a role, a name and its state", async () => {
  const body = 'Your code is 482913. Or confirm: https://acme.example/confirm';
  await mailTo(await startFree(), {body});
  await visit('Custom address', 'Add address', /Hello/);
  await tap('Inbox', 'More');
  await visit('Theme', 'Language', 'FAQ', 'Send feedback', 'Privacy and terms');
});

test('so has every control of the switcher, a domain and a dialog', async () => {
  await startPremium(2);
  await addDomain();
  await tap('Remove domain');
  expectControlsToSpeak();
});
