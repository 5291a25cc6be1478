import {useTranslation} from 'react-i18next';
import {useQuery} from '@tanstack/react-query';
import {POLL_MS} from '../Config';
import {finishPendingClaim} from '../services/AddressClaims';
import {syncEntitlement} from '../services/Billing';
import {registerDevice} from '../services/Device';
import {keys} from '../services/Queries';
import {selectHasDevice, useAddresses} from '../stores/AddressStore';
import {useForeground} from '../stores/ConnectionStore';
import {useOverview} from './useOverview';
import {usePushToken} from './useNotifications';

const untilItWorks = ({state}) => state.status === 'error' && POLL_MS;

/** A call with no screen of its own, made again for a new device or a failure. */
const useErrand = ({queryKey, enabled = true, ...options}) => {
  const foreground = useForeground();
  const hasDevice = useAddresses(selectHasDevice);
  useQuery({
    queryKey: [...queryKey, useAddresses(state => state.deviceEpoch)],
    enabled: enabled && foreground && hasDevice,
    refetchInterval: untilItWorks,
    notifyOnChangeProps: [],
    gcTime: 0,
    ...options,
  });
};

/** Keeps what the phone and the server know of this device the same. */
export const useDeviceSync = () => {
  useErrand({
    queryKey: keys.claim,
    queryFn: () => finishPendingClaim().then(() => null),
  });

  // The polled overview is the first to show a lapse or a renewal.
  const kept = useOverview()?.some(status => status.kept) ?? false;
  useErrand({queryKey: [...keys.entitlement, kept], queryFn: syncEntitlement});

  const device = {
    push_token: usePushToken(),
    locale: useTranslation().i18n.resolvedLanguage,
  };
  useErrand({
    queryKey: ['registration', device],
    // With the signal taken, a state that returns is sent anew, not joined.
    queryFn: ({signal}) => registerDevice(device, signal),
    enabled: device.push_token !== undefined,
    staleTime: Infinity,
  });
};
