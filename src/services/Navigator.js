import {createNavigationContainerRef} from '@react-navigation/native';
import {activate} from '../stores/AddressStore';
import {answerDialog} from '../stores/DialogStore';
import {hideToast} from '../stores/ToastStore';

export const navigationRef = createNavigationContainerRef();

export const showTab = screen => {
  answerDialog(null);
  navigationRef.navigate('Tabs', {screen}, {pop: true});
};

/** Opens a message over its own inbox, from wherever the user is. */
export const showMessage = (addressId, messageId) => {
  // The fetch that found this message may have shown a new-mail toast for it.
  hideToast();
  activate(addressId);
  showTab('Inbox');
  navigationRef.navigate('Message', {addressId, messageId});
};
