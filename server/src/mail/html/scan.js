import {Parser} from 'htmlparser2';
import {BLOCK_TAGS, DROPPED_WITH_CONTENT} from './allowed.js';
import {isButton, isHidden} from './appearance.js';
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
  return tag === 'pre' ? PREFORMATTED : SHOWN;
};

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
  const modes = [SHOWN];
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
      link = {url, start, end: start, button: isButton(attributes)};
      page.links.push(link);
    } else if (tag === 'img' && link) {
      link.alt ||= attributes.alt;
    }
  };

  new Parser({
    onopentag: (tag, attributes) => {
      const mode = Math.max(modes.at(-1), modeOf(tag, attributes));
      page.depth = Math.max(page.depth, modes.length);
      page.nodes += 1;
      modes.push(mode);
      if (mode < GONE) {
        resolveImages(tag, attributes, noteImage);
      }
      if (mode < HIDDEN) {
        openShown(tag, attributes);
      }
    },
    onclosetag: tag => {
      gap = modes.pop() < HIDDEN && BLOCKS.has(tag) ? PARAGRAPH : gap;
      link = tag === 'a' ? null : link;
    },
    ontext: text => {
      const mode = modes.at(-1);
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
