import {withDevice} from '../devices/lock.js';
import {lastAddress, notFound} from '../http/errors.js';

/** Locks in id order, as delivery does, so that the two cannot deadlock. */
export const deleteAddresses = (tx, column, value) =>
  tx.rows(
    `delete from addresses where id = any(array(
       select id from addresses where ${column} = $1 order by id for update
     ))`,
    [value],
  );

export const removeAddress = (context, caller, id) =>
  withDevice(context, caller, (tx, {addresses}) => {
    if (!addresses.some(address => address.id === id.toLowerCase())) {
      throw notFound();
    }
    if (addresses.length === 1) {
      throw lastAddress();
    }
    return deleteAddresses(tx, 'id', id);
  });
