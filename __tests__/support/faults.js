import {forward} from './wire';

export const never = () => new Promise(() => {});

export const unreachable = call => call.fail();

export const hang = () => {};

/** Someone else answers: a hotspot's login page, or a proxy. */
export const page = status => call =>
  call.answer({status, text: '<html><h1>Welcome aboard</h1></html>'});

/** The server does the work, and `fault` takes the place of its reply. */
export const lostReply =
  (fault = unreachable) =>
  async call => {
    await forward(call);
    fault(call);
  };

/** The server answers now, and the app hears of it at `release()`. */
export const slowReply = () => {
  const fault = async call => {
    const reply = await forward(call);
    fault.release = () => call.answer(reply);
  };
  return fault;
};
