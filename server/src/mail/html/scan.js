import {Parser} from 'htmlparser2';
import {BLOCK_TAGS, DROPPED_WITH_CONTENT} from './allowed.js';
import {isButton, isHidden, keepsLines} from './appearance.js';
import {resolveCssImages, resolveImages, tidyUrl} from './urls.js';

const DROPPED = new Set(DROPPED_WITH_CONTENT);
const BLOCKS = new Set(BLOCK_TAGS);
const [SHOWN, PREFORMATTED, HIDDEN, CSS, GONE] = [0, 1, 2, 3, 4];
const GAPS = ['', ' ', '\n', '\n\n'];
const [NONE, SPACE, LINE, PARAGRAPH] = GAPS.keys();

const modeOf = (tag, attributes) => {
  if (DROPPED.has(tag)) {
    return GONE;
  }
  if (tag === 'style') {
    return CSS;
  }
  if (isHidden(attributes)) {
    return HIDDEN;
  }
  return tag === 'pre' || keepsLines(attributes) ? PREFORMATTED : SHOWN;
};

const fills = ({start, end}, from, to) =>
  start < end &&
  end === to &&
  from <= start &&
  start <= from + GAPS.at(-1).length;

/**
 * One pass over HTML for what a reader sees: the `text`, its `links` with their
 * places in it, the hidden `preheader` and the `contentIds` of its images.
 */
export const scanHtml = html => {
  const page = {
    text: '',
    preheader: '',
    links: [],
    contentIds: [],
    depth: 0,
    nodes: 0,
  };
  const open = [{mode: SHOWN}];
  let gap = NONE;
  let link = null;

  const noteImage = id => {
    page.contentIds.push(id);
  };

  const write = text => {
    const words = text.trim();
    gap = Math.max(gap, /^\s/.test(text) ? SPACE : NONE);
    if (words) {
      page.text += (page.text && GAPS[gap]) + words;
      gap = text.endsWith(words) ? NONE : SPACE;
    }
    if (words && link) {
      const isFirst = link.start === link.end;
      link.end = page.text.length;
      link.start = isFirst ? link.end - words.length : link.start;
    }
  };

  const openShown = (tag, attributes) => {
    if (BLOCKS.has(tag)) {
      gap = PARAGRAPH;
    } else if (tag === 'br') {
      gap = gap < LINE ? LINE : PARAGRAPH;
    } else if (tag === 'a' && attributes.href) {
      const url = tidyUrl(attributes.href);
      const start = page.text.length;
      link = {url, start, end: start, button: false};
      page.links.push(link);
    } else if (tag === 'img' && link) {
      link.alt ||= attributes.alt;
    }
  };

  const closeShown = (tag, {attributes, start}) => {
    const last = page.links.at(-1);
    if (last && (tag === 'a' ? link : fills(last, start, page.text.length))) {
      last.button ||= isButton(attributes);
    }
    gap = BLOCKS.has(tag) ? PARAGRAPH : gap;
  };

  new Parser({
    onopentag: (tag, attributes) => {
      const mode = Math.max(open.at(-1).mode, modeOf(tag, attributes));
      page.depth = Math.max(page.depth, open.length);
      page.nodes += 1;
      open.push({mode, attributes, start: page.text.length});
      if (mode < GONE) {
        resolveImages(tag, attributes, noteImage);
      }
      if (mode < HIDDEN) {
        openShown(tag, attributes);
      }
    },
    onclosetag: tag => {
      const element = open.pop();
      if (element.mode < HIDDEN) {
        closeShown(tag, element);
      } else if (!page.text && BLOCKS.has(tag)) {
        page.preheader += ' ';
      }
      link = tag === 'a' ? null : link;
    },
    ontext: text => {
      const {mode} = open.at(-1);
      page.nodes += 1;
      if (mode < HIDDEN) {
        write(mode === SHOWN ? text.replace(/\s{2,}|[^\S ]/g, ' ') : text);
      } else if (mode === CSS) {
        resolveCssImages(text, noteImage);
      } else if (mode === HIDDEN && !page.text) {
        page.preheader += text;
      }
    },
  }).end(html);
  return page;
};
