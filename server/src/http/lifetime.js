export const hasHungUp = reply => reply.request.socket.destroyed;

/** Calls `listener`, maybe twice, once a GET is answered or its caller hangs up. */
export const whenOver = (reply, listener) => {
  reply.raw.on('close', listener);
  // A response that is queued behind another never closes, but its request does.
  reply.request.raw.on('close', listener);
};
