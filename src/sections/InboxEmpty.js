import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import CopyChip from '../components/CopyChip';
import EmptyState from '../components/EmptyState';
import {useInboxQuery} from '../hooks/useInbox';
import {useActiveAddress} from '../hooks/useOverview';
import {copyAddress} from '../services/Clipboard';
import {useTrouble} from '../stores/ConnectionStore';
import SkeletonRows from './SkeletonRows';

const InboxEmpty = () => {
  const {t} = useTranslation();
  const {address, status} = useActiveAddress();
  const {dataUpdatedAt} = useInboxQuery();
  if (!useTrouble() && !dataUpdatedAt) {
    return <SkeletonRows count={4} />;
  }
  if (status?.read_only) {
    return (
      <EmptyState
        icon="inbox"
        title={t('inbox.empty')}
        body={t('inbox.emptyBody')}
      />
    );
  }
  return (
    <EmptyState title={t('inbox.waiting')} body={t('inbox.waitingBody')}>
      <CopyChip
        kind="address"
        text={address.email}
        label={t('address.copy', {email: address.email})}
        onCopy={copyAddress}
      />
    </EmptyState>
  );
};

export default memo(InboxEmpty);
