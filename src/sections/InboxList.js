import {memo} from 'react';
import {RefreshControl, ScrollView} from 'react-native';
import {FlashList} from '@shopify/flash-list';
import MailCell from '../components/MailCell';
import {useMessages, useRefresh} from '../hooks/useInbox';
import {useMailActions} from '../hooks/useMailActions';
import {useTheme} from '../Theme';
import {layout} from '../Tokens';
import InboxBanners from './InboxBanners';
import InboxEmpty from './InboxEmpty';
import InboxFooter from './InboxFooter';

// Otherwise the list keeps a new first row out of sight.
const FOLLOW_TOP = {disabled: true};
const idOf = message => message.id;

const InboxList = () => {
  const {refresh, refreshing} = useRefresh();
  const {accent, surface} = useTheme();
  const messages = useMessages();
  const actions = useMailActions();
  const refreshControl = (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={accent}
      colors={[accent]}
      progressBackgroundColor={surface}
    />
  );
  const shared = {
    testID: 'inbox-list',
    refreshControl,
    showsVerticalScrollIndicator: false,
  };

  if (!messages?.length) {
    return (
      <ScrollView contentContainerStyle={layout.grow} {...shared}>
        <InboxBanners />
        <InboxEmpty />
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={messages}
      keyExtractor={idOf}
      // Keyed, so that a recycled cell does not bring another row's swipe.
      renderItem={({item, index}) => (
        <MailCell
          key={item.id}
          message={item}
          isFirst={index === 0}
          isLast={index === messages.length - 1}
          actions={actions}
        />
      )}
      ListHeaderComponent={<InboxBanners />}
      ListFooterComponent={<InboxFooter stored={messages.length} />}
      maintainVisibleContentPosition={FOLLOW_TOP}
      {...shared}
    />
  );
};

export default memo(InboxList);
