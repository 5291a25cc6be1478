// A cookie names the link that a browser's calls travel on: a random id while
// the phone is connected, and NO_LINK while it is not.
export const NO_LINK = 'none';

export const linkCookie = link => `dewpost_link=${link}; path=/`;

export const linkIn = (cookies = '') =>
  /\bdewpost_link=([\w-]+)/.exec(cookies)?.[1];
