import {linkKind} from '@dewpost/rules';
import {MAX_SEARCHED_CHARACTERS} from '../limits.js';
import {oneLine} from '../text.js';
import {fold} from '../words/terms.js';
import {best} from './best.js';
import {findCode} from './code.js';
import {subjectFacts} from './linkFacts.js';
import {linkPurpose} from './linkPurpose.js';
import {linkScore} from './linkScore.js';
import {searchable} from './numbers.js';

const REACH = 300;
const SPELLED_OUT = /^(?:[a-z][\w+.-]*:\/\/|www\.|[\w.-]+\/)/;
const SHORTENED = /…|\.{3}/;

const opensPage = url => linkKind(url) !== 'blocked' && /^[^:]+:\/\//.test(url);

const inContext = (text, links, index) => {
  const {url, start, end, alt = '', button} = links[index];
  const from = Math.max(start - REACH, links[index - 1]?.end ?? 0);
  const to = Math.min(end + REACH, links[index + 1]?.start ?? Infinity);
  const shown = oneLine((text.slice(start, end) || alt).slice(0, REACH));
  const label = fold(shown);
  const spelledOut = SPELLED_OUT.test(label);
  return {
    // Behind a click tracker, only the address that is shown tells anything.
    url: spelledOut && !SHORTENED.test(shown) ? shown : url,
    button,
    spelledOut,
    label: spelledOut ? '' : label,
    before: searchable(text.slice(from, start)),
    after: searchable(text.slice(end, to)),
  };
};

/** The one link that confirms, signs in or resets, as `{url, purpose}`, or null. */
export const findActionLink = (subject, {text, links}) => {
  if (links.length === 0) {
    return null;
  }
  const title = subjectFacts(searchable(subject));
  const hasCode = findCode(subject, text) !== null;
  const scoreOf = ({url, start}, index) =>
    start < MAX_SEARCHED_CHARACTERS && opensPage(url)
      ? linkScore(inContext(text, links, index), title, hasCode)
      : 0;
  const link = best(links, scoreOf);
  if (!link) {
    return null;
  }
  const context = inContext(text, links, links.indexOf(link));
  return {url: link.url, purpose: linkPurpose(context, title.text)};
};
