const ORIGIN = /^https?:\/\/[^/?#]*/i;
const CAMPAIGN = /(?<=[?&])(?:utm_\w+|ref|source|lang|locale)=[^&#]*/gi;
const SECRET_PARAMETER = /[?&#](?:\w*(?:token|key|code|hash)|[tkch])=./i;
const MIXED = /\d[a-zA-Z]|[a-zA-Z]\d|[a-z][A-Z]|\d{6}/;
const READ_LENGTH = 1000;

const isRandom = piece =>
  piece.length > 19 || (piece.length > 3 && MIXED.test(piece));

/** What an address tells. One that acts for one person carries a secret. */
export const readPath = url => {
  const path = url
    .slice(0, READ_LENGTH)
    .replace(ORIGIN, '')
    .replace(CAMPAIGN, '');
  const hasSecret = SECRET_PARAMETER.test(path);
  return {
    path: path.toLowerCase(),
    route: path.toLowerCase().split('?')[0],
    hasSecret,
    personal: hasSecret || path.split(/[^a-z\d]+/i).some(isRandom),
  };
};
