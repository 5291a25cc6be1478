import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {senderOf, subjectOf} from '../Format';
import {copyText} from '../services/Clipboard';
import {deleteMessage} from '../services/Deletions';
import {selectActive, useAddresses} from '../stores/AddressStore';
import {askToConfirm} from '../stores/DialogStore';

/** What a row can do; the same object between renders, so that rows rest. */
export const useMailActions = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const address = useAddresses(selectActive);
  return useMemo(() => {
    const onDelete = message => deleteMessage(address, message.id);
    return {
      onDelete,
      onCopy: copyText,
      onOpen: message =>
        navigation.navigate('Message', {
          addressId: address.address_id,
          messageId: message.id,
        }),
      onHold: async message => {
        const dialog = {
          title: senderOf(message),
          body: subjectOf(message),
          label: t('action.delete'),
        };
        if (await askToConfirm(dialog)) {
          onDelete(message);
        }
      },
    };
  }, [address, navigation, t]);
};
