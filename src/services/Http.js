import axios from 'axios';
import {ErrorCode} from '@dewpost/rules';
import {CALL_TIMEOUT_MS} from '../Config';
import {setTrouble} from '../stores/ConnectionStore';
import {failure} from './Failure';
import {host} from './Host';

const OUR_CODES = Object.values(ErrorCode);
const TROUBLES = ['offline', ErrorCode.UNAVAILABLE];
const NETWORK_LOGIN_REQUIRED = 511;

export const credentialHeader = ({address_id, secret}) => ({
  Authorization: `Bearer ${address_id}.${secret}`,
});

// A hotspot's login page can have any status, so only our own shapes count.
const failureIn = ({status, data}, expects) => {
  if (
    expects
      ? status < 300 && data?.[expects] !== undefined
      : [201, 204].includes(status)
  ) {
    return null;
  }
  if (status >= 400 && OUR_CODES.includes(data?.code)) {
    return failure(data.code, {status, reason: data.reason});
  }
  const isServerFault = status >= 500 && status !== NETWORK_LOGIN_REQUIRED;
  return failure(isServerFault ? ErrorCode.UNAVAILABLE : 'offline');
};

export const isUnavailableAddress = error =>
  error.status === 401 && error.code === ErrorCode.ADDRESS_UNAVAILABLE;

/**
 * One API call. `expects` names a field of the answer's body, if it has one.
 * A `quiet` call's failure says nothing about the connection.
 */
export const request = async ({
  credential,
  expects,
  quiet,
  headers,
  ...call
}) => {
  const response = await axios({
    baseURL: host.serverUrl,
    timeout: CALL_TIMEOUT_MS,
    validateStatus: null,
    headers: {...headers, ...(credential && credentialHeader(credential))},
    ...call,
  }).catch(error => {
    if (axios.isCancel(error)) {
      throw error;
    }
    return {status: 0};
  });
  const error = failureIn(response, expects);
  if (!TROUBLES.includes(error?.code)) {
    setTrouble(null);
  } else if (!quiet) {
    setTrouble(error.code);
  }
  if (error) {
    throw error;
  }
  return response.data;
};
