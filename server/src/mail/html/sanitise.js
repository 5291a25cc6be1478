import {linkKind} from '@dewpost/rules';
import sanitizeHtml from 'sanitize-html';
import {ATTRIBUTES, DROPPED_WITH_CONTENT, TAGS} from './allowed.js';
import {resolveCssImages, resolveImages, tidyUrl} from './urls.js';

const DOCTYPE = /<!doctype html[\w\s"'./:-]{0,200}>/i;
const STYLE_BLOCK = /<style[^]*?<\/style>/g;

const OPTIONS = {
  allowedTags: TAGS,
  allowedAttributes: ATTRIBUTES,
  nonTextTags: DROPPED_WITH_CONTENT,
  selfClosing: [...sanitizeHtml.defaults.selfClosing, 'wbr'],
  nonBooleanAttributes: ['href', 'src', 'background'],
  // Mail is laid out by its CSS. The view's policy decides what that may load.
  allowVulnerableTags: true,
  parseStyleAttributes: false,
  // App links have schemes without number, so `safeHref` judges links.
  allowedSchemesAppliedToAttributes: ['src', 'background'],
  allowedSchemes: ['http', 'https', 'data'],
};

const KNOWN = new Set([
  ...TAGS,
  ...DROPPED_WITH_CONTENT,
  ...OPTIONS.selfClosing,
]);

// Templates style forms and made-up tags, such as <unsubscribe>.
const keptAs = (tag, {style, class: classes}) => {
  if (KNOWN.has(tag) || !(style || classes)) {
    return tag;
  }
  return tag === 'form' ? 'div' : 'span';
};

const safeHref = href => {
  const url = tidyUrl(href);
  if (url.startsWith('#') || linkKind(url) !== 'blocked') {
    return url;
  }
  // A relative link leads nowhere, but keeps the look of a link.
  return url.includes(':') ? '' : '#';
};

/** `resolve` answers a Content-ID with the URL to show in its place. */
export const sanitise = (html, resolve) => {
  const transform = (tagName, attributes) => ({
    tagName: keptAs(tagName, attributes),
    attribs: {
      ...attributes,
      ...resolveImages(tagName, attributes, resolve),
      ...('href' in attributes && {href: safeHref(attributes.href)}),
    },
  });
  const clean = sanitizeHtml(html, {
    ...OPTIONS,
    transformTags: {'*': transform},
  }).replace(STYLE_BLOCK, css => resolveCssImages(css, resolve));
  // The doctype picks the layout mode that the sender designed for.
  return (DOCTYPE.exec(html.slice(0, 1000))?.[0] ?? '') + clean;
};
