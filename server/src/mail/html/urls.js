import {unescape} from 'node:querystring';

const CSS_CID = /url\(\s{0,9}["']?(cid:[^\s"'()]+)["']?\s{0,9}\)/gi;

/** A URL as a browser reads it; a mail has no page to lend it a scheme. */
export const tidyUrl = url =>
  url
    .replace(/[\t\r\n]/g, '')
    .trim()
    .replace(/^(?:\/\/|(?=www\.))/i, 'https://');

/** Passes each Content-ID that CSS shows to `resolve`, and uses its answer. */
export const resolveCssImages = (css, resolve) =>
  css.replace(CSS_CID, (_, url) => `url(${resolveImage(url, resolve)})`);

const resolveImage = (source, resolve) => {
  const url = tidyUrl(source);
  if (/^cid:/i.test(url)) {
    return resolve(unescape(url.slice('cid:'.length))) ?? '';
  }
  return /^(?:https?:\/\/|data:image\/)/i.test(url) ? url : '';
};

/** The same for an element. Sources that no image may have become empty. */
export const resolveImages = (tag, {src, background, style}, resolve) => ({
  ...(src && {src: tag === 'img' ? resolveImage(src, resolve) : ''}),
  ...(background && {background: resolveImage(background, resolve)}),
  ...(style && {style: resolveCssImages(style, resolve)}),
});
