/** The services that the entry point handed in. */
export const host = {};

export const connectHost = services => Object.assign(host, services);
