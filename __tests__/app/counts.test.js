import {startApp} from '../support/app';
import {phone} from '../support/phone';
import {pass} from '../support/time';
import {tap, typeByKey} from '../support/user';
import {POLL, wire} from '../support/wire';
import {mailTo, startFree, startPremium} from '../support/world';

const mockRenders = {row: jest.fn(), domainList: jest.fn()};

// Not memoised, so it renders each time its parent does.
const mockCounted = (path, count) => {
  const Actual = jest.requireActual(path).default;
  return props => {
    count(props);
    return <Actual {...props} />;
  };
};

jest.mock('../../src/components/MailSummary', () =>
  mockCounted('../../src/components/MailSummary', mockRenders.row),
);
jest.mock('../../src/components/RadioList', () =>
  mockCounted('../../src/components/RadioList', mockRenders.domainList),
);

const renderedRows = () =>
  mockRenders.row.mock.calls.map(([{subject}]) => subject);

const writtenKeys = () =>
  [phone.storage.setItem, phone.services.secrets.write].flatMap(write =>
    write.mock.calls.map(([key]) => key),
  );

const openFullInbox = async address => {
  for (const subject of ['One', 'Two', 'Three', 'Four']) {
    await mailTo(address, {subject});
  }
  await tap('Open inbox', 'Refresh');
  jest.clearAllMocks();
};

test('an unchanged poll renders no row and writes nothing', async () => {
  await openFullInbox(await startFree());
  expect(await wire.callsDuring(() => pass(32), POLL)).not.toEqual([]);
  expect(renderedRows()).toEqual([]);
  expect(writtenKeys()).toEqual([]);
});

test('a new mail renders one row, on Home and in Inbox, and writes one list', async () => {
  const address = await startFree();
  await openFullInbox(address);
  await mailTo(address, {subject: 'Five'});
  expect(renderedRows()).toEqual(['Five', 'Five']);
  expect(writtenKeys()).toEqual([`dewpost.cache.inbox.${address.address_id}`]);
});

test('typing a name does not render the domain list, or write', async () => {
  await startFree();
  await tap('Custom address');
  expect(mockRenders.domainList).toHaveBeenCalled();
  jest.clearAllMocks();
  await typeByKey('Name', 'mia..m');
  expect(mockRenders.domainList).not.toHaveBeenCalled();
  expect(writtenKeys()).toEqual([]);
});

test('feedback is written once the typing pauses, not for each key', async () => {
  await startFree();
  await tap('More', 'Send feedback');
  jest.clearAllMocks();
  await typeByKey('Your message', 'Lovely');
  await pass(2);
  expect(writtenKeys()).toEqual(['dewpost.draft']);
});

test('a start reads plain storage in one batch, and writes nothing', async () => {
  await startPremium(2);
  jest.clearAllMocks();
  await startApp();
  expect(phone.storage.getMany).toHaveBeenCalledTimes(1);
  expect(writtenKeys()).toEqual([]);
});
