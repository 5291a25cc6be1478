import {useTranslation} from 'react-i18next';
import {useIsFocused} from '@react-navigation/native';
import {useMutation, useQuery} from '@tanstack/react-query';
import {displayDomain, ErrorCode} from '@dewpost/rules';
import {DOMAIN_RECHECK_MS} from '../Config';
import {
  addAddressOutside,
  addressesOn,
  fetchDomains,
  removeDomain,
  verifyDomain,
} from '../services/Domains';
import {keys} from '../services/Queries';
import {askToConfirm} from '../stores/DialogStore';
import {useIsPremium} from '../stores/EntitlementStore';
import {showFailure, showToast} from '../stores/ToastStore';

export const useDomains = options =>
  useQuery({queryKey: keys.domains, queryFn: fetchDomains, ...options});

/** Verify, which answers every tap, and the quiet recheck of a pending domain. */
export const useVerifyDomain = ({id, status}) => {
  const {t} = useTranslation();
  const focused = useIsFocused();
  const isPremium = useIsPremium();
  useQuery({
    queryKey: ['recheck', id],
    queryFn: () => verifyDomain(id),
    enabled: focused && isPremium && status === 'pending',
    refetchInterval: DOMAIN_RECHECK_MS,
    // The first look waits a turn: nobody has made the records yet.
    initialData: null,
    staleTime: DOMAIN_RECHECK_MS,
  });

  const showResult = ({records}) => {
    if (records.every(record => record.ok)) {
      showToast(t('domain.verified'));
    } else {
      const foundAny = records.some(record => record.ok || record.hint);
      showToast(foundAny ? t('domain.incomplete') : t('domain.notFound'), {
        icon: 'circleAlert',
      });
    }
  };
  const {mutate, isPending} = useMutation({
    mutationFn: () => verifyDomain(id),
    onSuccess: showResult,
    onError: showFailure,
  });
  return {verify: mutate, verifying: isPending};
};

export const useRemoveDomain = domain => {
  const {t} = useTranslation();
  const {mutate, isPending} = useMutation({
    mutationFn: async ({addSharedFirst}) => {
      if (addSharedFirst) {
        await addAddressOutside(domain);
      }
      await removeDomain(domain);
    },
    onSuccess: () => showToast(t('domain.removed')),
    onError: error => {
      (error.code === ErrorCode.LAST_ADDRESS
        ? offerSharedAddress
        : showFailure)(error);
    },
  });

  const offerSharedAddress = async () => {
    const dialog = {
      title: t('domain.lastTitle'),
      body: t('domain.lastBody'),
      label: t('domain.lastAction'),
      kind: 'primary',
    };
    if (await askToConfirm(dialog)) {
      mutate({addSharedFirst: true});
    }
  };

  const remove = async () => {
    const emails = addressesOn(domain).map(address => address.email);
    const confirmed = await askToConfirm({
      title: t('domain.removeTitle', {name: displayDomain(domain.name)}),
      body:
        emails.length > 0
          ? t('domain.removeAddresses', {count: emails.length})
          : t('domain.removeBody'),
      detail: emails.join('\n') || undefined,
      label: t('action.remove'),
    });
    if (confirmed) {
      mutate({addSharedFirst: false});
    }
  };
  return {remove, removing: isPending};
};
