import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import LastChecked from '../components/LastChecked';
import {useInboxQuery} from '../hooks/useInbox';
import {layout} from '../Tokens';

const InboxFooter = ({stored}) => {
  const {t} = useTranslation();
  return (
    <View style={layout.padded}>
      <LastChecked
        at={useInboxQuery().dataUpdatedAt}
        phrase={ago =>
          ago
            ? t('inbox.checked', {stored, ago})
            : t('inbox.savedCopy', {stored})
        }
      />
    </View>
  );
};

export default memo(InboxFooter);
