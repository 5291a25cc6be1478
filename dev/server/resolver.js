import {foldDomain} from '@dewpost/rules';

const keyOf = name => `dns ${foldDomain(name)}`;

const failure = code => Object.assign(new Error(`DNS: ${code}`), {code});

/** Answers as Node's resolver would, from what was published to it. */
export const createResolver = state => {
  const resolve = type => async name => {
    const zone = await state.read(keyOf(name));
    if (!zone || zone.error) {
      throw failure(zone?.error ?? 'ENOTFOUND');
    }
    if (!zone[type]?.length) {
      throw failure('ENODATA');
    }
    return zone[type];
  };
  return {
    resolveMx: resolve('mx'),
    resolveTxt: resolve('txt'),
    publish: (name, zone) => state.write(keyOf(name), zone),
  };
};
