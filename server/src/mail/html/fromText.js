import {linkKind} from '@dewpost/rules';
import escape from 'escape-html';
import {MAX_TEXT_LINKS} from '../limits.js';

/** Text as safe HTML, with an anchor for each of its `{url, start, end}` links. */
export const htmlFromText = ({text, links: all}) => {
  const links = all
    .slice(0, MAX_TEXT_LINKS)
    .filter(({url}) => linkKind(url) !== 'blocked');
  const linked = links.map(({url, start, end}, index) => {
    const before = escape(text.slice(links[index - 1]?.end ?? 0, start));
    const label = escape(text.slice(start, end) || ` ${url} `);
    return `${before}<a href="${escape(url)}">${label}</a>`;
  });
  const rest = escape(text.slice(links.at(-1)?.end ?? 0));
  return `<div style="white-space:pre-wrap">${linked.join('')}${rest}</div>`;
};
