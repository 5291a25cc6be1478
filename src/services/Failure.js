/** `code` is one of the server's, or of the app's own under `error` in the locales. */
export const failure = (code, details) =>
  Object.assign(new Error(code), {code}, details);

export const failAs = code => cause => {
  throw failure(code, {cause});
};
