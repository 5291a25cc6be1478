// What Node, PostgreSQL and the relay's client say of the step that failed.
const FIELDS = [
  'code',
  'syscall',
  'port',
  'table',
  'column',
  'constraint',
  'routine',
  'command',
  'responseCode',
];

// The database driver gives these no code, and they quote nothing.
const FIXED_MESSAGES = [
  'Connection terminated',
  'Connection terminated unexpectedly',
  'Connection terminated due to connection timeout',
  'Client has encountered a connection error and is not queryable',
  'Query read timeout',
  'timeout exceeded when trying to connect',
];

const MAX_CAUSES = 5;

/** Other messages are left out: PostgreSQL, parsers and relays quote their input in them. */
export const describeError = (error, causes = MAX_CAUSES) => ({
  type: error?.constructor?.name,
  message: FIXED_MESSAGES.find(fixed => fixed === error?.message),
  ...Object.fromEntries(FIELDS.map(name => [name, error?.[name]])),
  frames: error?.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+/gm),
  cause:
    error?.cause && causes > 0
      ? describeError(error.cause, causes - 1)
      : undefined,
});
