import {pathToFileURL} from 'node:url';
import {isLoopback} from '../limits/clients.js';
import {StartupError} from '../startupError.js';

/** Secrets travel in every call, so plain HTTP must not face a network. */
export const requireHttps = ({HOST, HTTPS_CERT_FILE, TRUSTED_PROXIES}) => {
  if (!isLoopback(HOST) && !HTTPS_CERT_FILE && !TRUSTED_PROXIES) {
    throw new StartupError(
      'HOST would serve plain HTTP to the network: set HTTPS_CERT_FILE and HTTPS_KEY_FILE, or name your HTTPS proxy in TRUSTED_PROXIES.',
    );
  }
};

/** The publisher's module that a setting names, or undefined. */
export const importService = async (settings, name, method) => {
  if (!settings[name]) {
    return undefined;
  }
  const service = await import(pathToFileURL(settings[name])).catch(cause => {
    throw new StartupError(`${name} failed to load: ${cause.message}`, {cause});
  });
  if (typeof service[method] !== 'function') {
    throw new StartupError(
      `${name} must be a module that exports a function named ${method}.`,
    );
  }
  return service;
};
