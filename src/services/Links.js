import {Linking} from 'react-native';
import {linkKind} from '@dewpost/rules';
import i18n from '../I18n';
import {askToConfirm} from '../stores/DialogStore';
import {showFailure} from '../stores/ToastStore';
import {failAs, failure} from './Failure';

const confirmAppLink = url =>
  askToConfirm({
    title: i18n.t('link.title'),
    body: i18n.t('link.body'),
    detail: url,
    label: i18n.t('action.open'),
    kind: 'primary',
  });

/** The one way that a link leaves the app. */
export const openLink = async url => {
  const kind = linkKind(url);
  if (kind === 'blocked') {
    showFailure(failure('link_blocked'));
  } else if (kind === 'web' || (await confirmAppLink(url))) {
    await Linking.openURL(url).catch(failAs('link_failed')).catch(showFailure);
  }
};
