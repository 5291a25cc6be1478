import {readFileSync, unwatchFile, watchFile} from 'node:fs';
import {createSecureContext} from 'node:tls';
import {StartupError} from './startupError.js';
import {SECOND} from './units.js';

const readPair = files => {
  const [cert, key] = files.map(file => readFileSync(file));
  // Throws for half of a renewal, before any listener has taken it.
  createSecureContext({cert, key});
  return {cert, key};
};

export const createCertificates = (settings, log) => {
  const watched = [];

  /** The pair that `<prefix>_CERT_FILE` and `<prefix>_KEY_FILE` name, or null. */
  const load = (prefix, onRenewal) => {
    const names = [`${prefix}_CERT_FILE`, `${prefix}_KEY_FILE`];
    const files = names.map(name => settings[name]);
    if (!files[0]) {
      return null;
    }
    const reload = () => {
      try {
        onRenewal(readPair(files));
        log.info({setting: names[0]}, 'certificate reloaded');
      } catch (err) {
        log.error({err, setting: names[0]}, 'certificate not reloaded');
      }
    };
    // Polling follows the symbolic links that renewal tools swap.
    files.forEach(file => watchFile(file, {interval: SECOND}, reload));
    watched.push({files, reload});
    try {
      return readPair(files);
    } catch (cause) {
      throw new StartupError(
        `${names.join(' and ')} must be a PEM certificate and its own key.`,
        {cause},
      );
    }
  };

  return {
    load,
    reload: () => watched.forEach(({reload}) => reload()),
    close: () =>
      watched.forEach(({files, reload}) =>
        files.forEach(file => unwatchFile(file, reload)),
      ),
  };
};
