import {useQuery} from '@tanstack/react-query';
import {fetchOverview} from '../services/Device';
import {keys} from '../services/Queries';
import {
  selectActive,
  selectActiveIsGone,
  useAddresses,
} from '../stores/AddressStore';

/** What the server says of each address. Only `useLiveMail` has it fetched. */
export const useOverview = options =>
  useQuery({
    queryKey: keys.overview,
    queryFn: fetchOverview,
    enabled: false,
    ...options,
  }).data;

export const statusIn = (overview, {address_id}) =>
  overview?.find(status => status.address_id === address_id);

export const useActiveAddress = () => {
  const address = useAddresses(selectActive);
  const gone = useAddresses(selectActiveIsGone);
  return {address, gone, status: statusIn(useOverview(), address)};
};
