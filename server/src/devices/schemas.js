import {fields, nothing, nullable, storable, string} from '../http/schemas.js';

export const locale = nullable(storable(64));

export const platform = nullable({...string, description: 'ios or android'});

export const update = {
  summary: "Set the device's push token or locale",
  body: fields({push_token: nullable(storable(4096, 1)), locale}),
  response: {204: nothing},
};

export const remove = {
  summary: 'Delete the device and all that it holds',
  response: {204: nothing},
};
