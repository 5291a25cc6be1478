/** The ways in which a service that was handed in can let the server down. */
export const FAULTS = {
  hangs: () => new Promise(() => {}),
  rejects: () => Promise.reject(new Error('Down')),
  throws: () => {
    throw new Error('Down');
  },
};
