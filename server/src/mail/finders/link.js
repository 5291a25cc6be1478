import {linkKind} from '@dewpost/rules';
import {MAX_SEARCHED_CHARACTERS} from '../limits.js';
import {oneLine} from '../text.js';
import {fold} from '../words/terms.js';
import {best} from './best.js';
import {linkScore} from './linkScore.js';
import {searchable} from './numbers.js';

const REACH = 300;
const SPELLED_OUT = /^(?:[a-z][\w+.-]*:\/\/|www\.|[\w.-]+\/)/;

const opensPage = url => linkKind(url) !== 'blocked' && /^[^:]+:\/\//.test(url);

const inContext = (text, links, index) => {
  const {url, start, end, alt = '', button} = links[index];
  const from = Math.max(start - REACH, links[index - 1]?.end ?? 0);
  const to = Math.min(end + REACH, links[index + 1]?.start ?? Infinity);
  const label = fold(oneLine((text.slice(start, end) || alt).slice(0, REACH)));
  const spelledOut = SPELLED_OUT.test(label);
  return {
    url,
    button,
    spelledOut,
    label: spelledOut ? '' : label,
    before: searchable(text.slice(from, start)),
    after: searchable(text.slice(end, to)),
  };
};

/** The one link that confirms, signs in or resets, or null. */
export const findActionLink = (subject, {text, links}) => {
  const title = fold(subject);
  const scoreOf = ({url, start}, index) =>
    start < MAX_SEARCHED_CHARACTERS && opensPage(url)
      ? linkScore(inContext(text, links, index), title)
      : 0;
  return best(links, scoreOf)?.url ?? null;
};
