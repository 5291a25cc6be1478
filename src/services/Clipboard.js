import i18n from '../I18n';
import {showFailure, showToast} from '../stores/ToastStore';
import {failure} from './Failure';
import {host} from './Host';
import {askForPermissionOnce} from './Notices';

/** Resolves to whether the text was copied; the user is told either way. */
export const copyText = async text => {
  try {
    await host.clipboard.copy(text);
    showToast(i18n.t('action.copied'));
    return true;
  } catch (cause) {
    showFailure(failure('copy_failed', {cause}));
    return false;
  }
};

export const copyAddress = async email => {
  const copied = await copyText(email);
  if (copied) {
    askForPermissionOnce();
  }
  return copied;
};
