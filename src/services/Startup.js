import i18n, {chooseLocale} from '../I18n';
import {activeAddress} from '../stores/AddressStore';
import {inForeground, onReturn} from '../stores/ConnectionStore';
import {useSettings} from '../stores/SettingsStore';
import {loadAddresses} from './AddressBook';
import {claimAddress} from './AddressClaims';
import {host} from './Host';
import {restoreSavedState} from './SavedState';
import {shareRun} from './Timing';

let hasSettings = false;

const applyLanguage = () => {
  const locale = chooseLocale(
    useSettings.getState().language,
    host.languages(),
  );
  if (locale !== i18n.language) {
    i18n.changeLanguage(locale);
  }
};

export const loadSettings = shareRun(async () => {
  if (!hasSettings) {
    await restoreSavedState().finally(applyLanguage);
    hasSettings = true;
    useSettings.subscribe(applyLanguage);
    // The phone's language may have changed while the app was away.
    onReturn(applyLanguage);
  }
});

export const loadSecrets = shareRun(async () => {
  if (!activeAddress()) {
    await loadAddresses();
  }
});

export const ensureAddress = shareRun(async () => {
  await loadSettings();
  await loadSecrets();
  if (!activeAddress() && inForeground()) {
    await claimAddress();
  }
});
