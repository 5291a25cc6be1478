const ACTION = /^https?:.*(?:confirm|verify|reset)/i;

export const findActionLink = (subject, {links}) =>
  links.find(({url}) => ACTION.test(url))?.url ?? null;
