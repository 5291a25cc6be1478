import {StartupError} from '../startupError.js';

const sentenceFor = ({code = '', message}, {host, pathname}) => {
  const server = `PostgreSQL at ${host || 'localhost'}`;
  if (code.startsWith('28') || message.startsWith('SASL')) {
    return `${server} refused the login: put a role and its password in DATABASE_URL, as .env.example shows.`;
  }
  if (/^E[A-Z_]+$|^57P03$/.test(code) || /timeout|terminated/.test(message)) {
    return `${server} does not answer: start it, or set DATABASE_URL to a server that runs.`;
  }
  return {
    '3D000': `${server} has no database "${pathname.slice(1)}": create it, or correct DATABASE_URL.`,
    42501: `${server} does not let this role set up "${pathname.slice(1)}": give the role CREATEDB, or make it the owner of that database.`,
    53300: `${server} has no connection to spare: close other clients, or raise its max_connections.`,
  }[code];
};

/** A rejection handler that turns a failure to connect into its cure. */
export const explainFailure = url => cause => {
  const sentence = sentenceFor(cause, new URL(url));
  throw sentence ? new StartupError(sentence, {cause}) : cause;
};
