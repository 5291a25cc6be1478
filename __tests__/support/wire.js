import {xhrFor} from './xhr';

// The network between app and server. Calls cross it one at a time and in
// order, so that a test runs the same way every time.

/** Names the waiting call wherever a route such as `GET /v1/messages` goes. */
export const WAIT = 'waiting call';
export const POLL = 'GET /v1/messages';
export const CREATE = 'POST /v1/addresses';
export const CHANGE = 'POST /v1/addresses/current/change';
export const ANY = /./;

let sent = [];
let queue = [];
let faults = [];
const waiting = new Set();

const waitOf = ({url}) => Number(url.searchParams.get('wait')) * 1000;

const isOn = (route, call) => {
  const name = waitOf(call) ? WAIT : call.route;
  return route instanceof RegExp ? route.test(name) : route === name;
};

export const forward = async ({url, request}) => {
  const atOnce = url.href.replace(/\bwait=\d+/, 'wait=0');
  const response = await fetch(atOnce, request);
  return {status: response.status, text: await response.text()};
};

/** Has the waiting calls look again, after a change on the server. */
export const wake = () => {
  queue.push(...waiting);
  waiting.clear();
};

// A call waits here, not on the server, so that it waits by the test's clock.
const deliver = async call => {
  const reply = await forward(call);
  const after = call.url.searchParams.get('after');
  if (
    Date.now() < call.sentAt + waitOf(call) &&
    String(JSON.parse(reply.text).revision) === after
  ) {
    waiting.add(call);
  } else {
    call.answer(reply);
  }
};

/** Carries the next call, and answers whether there was one. */
export const carryNext = async () => {
  const call = queue.shift();
  if (call?.open) {
    const rule = faults.find(({route, times}) => times && isOn(route, call));
    if (rule) {
      rule.times -= 1;
    }
    await (rule?.fault ?? deliver)(call);
    if (call.request.method !== 'GET') {
      wake();
    }
  }
  return Boolean(call);
};

export const wire = {
  /** `fault(call)` handles the route's calls in place of the server. */
  spoil: (route, fault, times = Infinity) =>
    faults.unshift({route, fault, times}),
  spoilOnce: (route, fault) => wire.spoil(route, fault, 1),
  mend: () => faults.splice(0),
  calls: (route = ANY) => sent.filter(call => isOn(route, call)),
  openCalls: () => sent.filter(call => call.open),
  /** The calls that the app makes while `action` runs. */
  callsDuring: async (action, route) => {
    const before = wire.calls(route).length;
    await action();
    return wire.calls(route).slice(before);
  },
};

export const dropOpenCalls = () => sent.forEach(call => (call.open = false));

export const resetWire = () => {
  [sent, queue, faults] = [[], [], []];
  waiting.clear();
};

global.XMLHttpRequest = xhrFor(call => {
  sent.push(call);
  queue.push(call);
  if (waitOf(call)) {
    setTimeout(wake, waitOf(call));
  }
});
