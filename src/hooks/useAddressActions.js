import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {useIsMutating, useMutation} from '@tanstack/react-query';
import {MAX_PREMIUM_ADDRESSES} from '@dewpost/rules';
import {claimAddress} from '../services/AddressClaims';
import {removeAddress} from '../services/Device';
import {keys} from '../services/Queries';
import {activeAddress, livingAddresses} from '../stores/AddressStore';
import {useTrouble} from '../stores/ConnectionStore';
import {ask, askToConfirm} from '../stores/DialogStore';
import {useIsPremium} from '../stores/EntitlementStore';
import {showFailure, showToast} from '../stores/ToastStore';
import {statusIn, useOverview} from './useOverview';

/** Creates an address, or changes the active one after a confirmation. */
export const useClaim = (kind, {onDone, onError = showFailure} = {}) => {
  const {t} = useTranslation();
  // Includes a claim started by a screen that has since unmounted.
  const pendingCount = useIsMutating({mutationKey: keys.claim});
  const {mutate} = useMutation({
    mutationKey: keys.claim,
    mutationFn: claimAddress,
    onSuccess: () => showToast(t('address.ready')),
    onError,
  });
  const confirmChange = ({email}) =>
    askToConfirm({
      title: t('address.changeTitle'),
      body: t('address.changeBody'),
      detail: email,
      label: t('action.change'),
    });
  const claim = async choice => {
    // Taken now, since another address can become active behind the dialog.
    const replacing = kind === 'change' ? activeAddress() : undefined;
    if (!replacing || (await confirmChange(replacing))) {
      mutate({choice, replacing}, {onSuccess: onDone});
    }
  };
  return {claim, claiming: pendingCount > 0};
};

export const useAddAddress = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const trouble = useTrouble();
  const overview = useOverview();
  const {claim, claiming} = useClaim('create');

  const askWhichKind = async () => {
    const create = await ask({
      title: t('address.add'),
      body: t('address.addBody'),
      choices: [
        {label: t('address.random'), icon: 'shuffle', value: claim},
        {
          label: t('custom.title'),
          icon: 'pencil',
          kind: 'soft',
          value: () => navigation.navigate('CustomAddress', {kind: 'create'}),
        },
      ],
    });
    create?.();
  };

  const add = () => {
    const living = livingAddresses();
    const oneWorks = living.some(
      address => !statusIn(overview, address)?.read_only,
    );
    if (!isPremium && oneWorks) {
      navigation.navigate('Premium');
    } else if (isPremium && living.length >= MAX_PREMIUM_ADDRESSES) {
      ask({title: t('error.limit_reached'), body: t('address.limitBody')});
    } else if (trouble) {
      showFailure({code: trouble});
    } else {
      askWhichKind();
    }
  };
  return {add, adding: claiming};
};

export const useRemoveAddress = () => {
  const {t} = useTranslation();
  const {mutate, isPending} = useMutation({
    mutationFn: removeAddress,
    onSuccess: () => showToast(t('address.removed')),
    onError: showFailure,
  });
  const confirmAndRemove = async address => {
    const confirmed = await askToConfirm({
      title: t('address.removeTitle'),
      body: t('address.removeBody'),
      detail: address.email,
      label: t('action.remove'),
    });
    if (confirmed) {
      mutate(address);
    }
  };
  return {confirmAndRemove, remove: mutate, removing: isPending};
};
