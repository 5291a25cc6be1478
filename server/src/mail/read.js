import {findLinks} from '@dewpost/rules';
import {htmlFromText} from './html/fromText.js';
import {chooseInlineImages} from './html/inlineImages.js';
import {scanHtml} from './html/scan.js';
import {MAX_HTML_DEPTH, MAX_HTML_NODES} from './limits.js';
import {textOf} from './mime/decode.js';
import {bodyParts, fileParts} from './mime/roles.js';
import {splitMail} from './mime/split.js';

// XML tools write <title/>, which in HTML would swallow the rest of the mail.
const SELF_CLOSED = /<(?:title|style|script)\b[^<>]{0,200}\/>/gi;

const isHtml = ({type}) => type === 'text/html';

const joined = pieces => {
  const whole = pieces.join('\n');
  return whole.trim() ? whole : null;
};

const asHtml = part => {
  const text = textOf(part);
  return isHtml(part)
    ? text.replace(SELF_CLOSED, '')
    : htmlFromText({text, links: findLinks(text)});
};

const htmlOf = parts => {
  const shown = bodyParts(parts, 'text/html');
  return shown.some(isHtml) ? joined(shown.map(asHtml)) : null;
};

export const plainTextOf = parts =>
  joined(
    bodyParts(parts, 'text/plain')
      .filter(part => !isHtml(part))
      .map(part => textOf(part).replaceAll('\r\n', '\n')),
  );

/** The reading that the summary and the full view share, so that they agree. */
export const readMail = async raw => {
  const parts = await splitMail(raw);
  const html = htmlOf(parts);
  const page = html && scanHtml(html);
  const files = fileParts(parts);
  const flatten = page?.depth > MAX_HTML_DEPTH || page?.nodes > MAX_HTML_NODES;
  const contentIds = page && !flatten ? page.contentIds : [];
  const images = chooseInlineImages(contentIds, files);
  const inlined = new Set([...images.values()].map(({part}) => part));
  const attached = files.filter(part => !inlined.has(part));
  return {root: parts[0], parts, html, page, flatten, images, attached};
};
