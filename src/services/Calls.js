import {ErrorCode} from '@dewpost/rules';
import {deviceCredential} from '../stores/AddressStore';
import {handleRefusal} from './AddressClaims';
import {failure} from './Failure';
import {isUnavailableAddress, request} from './Http';

export const callAs = async (address, call) => {
  try {
    return await request({...call, credential: address});
  } catch (error) {
    if (isUnavailableAddress(error)) {
      await handleRefusal(address);
    }
    throw error;
  }
};

/** Addresses expire one by one, so a refused one passes the call to the next. */
export const callAsDevice = async call => {
  const credential = deviceCredential();
  if (!credential) {
    throw failure(ErrorCode.ADDRESS_UNAVAILABLE, {status: 401});
  }
  try {
    return await callAs(credential, call);
  } catch (error) {
    if (isUnavailableAddress(error)) {
      return callAsDevice(call);
    }
    throw error;
  }
};

/** For a delete: what is already gone needs no deleting. */
export const unlessGone = error => {
  if (error.code !== ErrorCode.NOT_FOUND && !isUnavailableAddress(error)) {
    throw error;
  }
};
