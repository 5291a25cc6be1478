import ErasedScreen from '../screens/ErasedScreen';
import LaunchScreen from '../screens/LaunchScreen';
import {useAddresses} from '../stores/AddressStore';
import Stack from './Stack';

/** Every screen of the stack can count on an address. */
const Root = () => {
  const erased = useAddresses(state => state.erased);
  const hasAddress = useAddresses(state => state.held.length > 0);
  if (erased) {
    return <ErasedScreen />;
  }
  return hasAddress ? <Stack /> : <LaunchScreen />;
};

export default Root;
