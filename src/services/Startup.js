import i18n, {chooseLocale} from '../I18n';
import {useAddresses} from '../stores/AddressStore';
import {useConnection} from '../stores/ConnectionStore';
import {useSettings} from '../stores/SettingsStore';
import {loadAddresses} from './AddressBook';
import {claimAddress} from './AddressClaims';
import {followConnection} from './Connection';
import {host} from './Host';
import {restoreSavedState} from './SavedState';

/** Shares one run between the screens and the background task, until it fails. */
const once = job => {
  let run;
  return () => {
    run ??= job().catch(error => {
      run = undefined;
      throw error;
    });
    return run;
  };
};

const applyLanguage = () => {
  const locale = chooseLocale(
    useSettings.getState().language,
    host.languages(),
  );
  if (locale !== i18n.language) {
    i18n.changeLanguage(locale);
  }
};

export const loadSettings = once(async () => {
  await restoreSavedState().finally(applyLanguage);
  useSettings.subscribe(applyLanguage);
  // The phone's language may have changed while the app was away.
  useConnection.subscribe(
    (now, before) => now.foreground && !before.foreground && applyLanguage(),
  );
  followConnection();
});

export const loadSecrets = once(loadAddresses);

export const ensureAddress = once(async () => {
  await loadSettings();
  await loadSecrets();
  if (useAddresses.getState().held.length === 0) {
    await claimAddress('create');
  }
});
