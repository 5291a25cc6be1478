import {createNavigationContainerRef} from '@react-navigation/native';
import {activate} from '../stores/AddressStore';

export const navigationRef = createNavigationContainerRef();

export const showTab = screen =>
  navigationRef.navigate('Tabs', {screen}, {pop: true});

/** Opens a message over its own inbox, from wherever the user is. */
export const showMessage = (addressId, messageId) => {
  activate(addressId);
  showTab('Inbox');
  navigationRef.navigate('Message', {addressId, messageId});
};
