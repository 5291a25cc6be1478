import {CAUTION} from '../words/code.js';
import {
  ACCOUNT,
  ACTION_PATH,
  ASIDE,
  CONFIRM,
  FINISH,
  LINK,
  NEUTRAL,
  REFUSE,
  SIGN_IN,
  SIGN_UP,
} from '../words/link.js';
import {OFFER, PURCHASE} from '../words/otherNumbers.js';
import {weigh} from './best.js';
import {readPath} from './linkPath.js';
import {surroundings} from './sentences.js';

const MAX_LABEL_LENGTH = 70;

const asksToConfirm = words =>
  CONFIRM.test(words) || (FINISH.test(words) && SIGN_UP.test(words));

const asksToAct = words => asksToConfirm(words) || SIGN_IN.test(words);

const isAboutAccount = words => ACCOUNT.test(words) || SIGN_UP.test(words);

const isTrade = words =>
  (OFFER.test(words) || PURCHASE.test(words)) && !isAboutAccount(words);

/** The evidence that a link is the one that confirms, signs in or resets. */
export const linkScore = (link, subject) => {
  const {label, spelledOut, button, before, after} = link;
  const {path, route, hasSecret, personal} = readPath(link.url);
  const {head, tail, lead, previous, next} = surroundings(before, after);
  const sentence = `${lead} ${tail}`;
  const confirms = label.length < MAX_LABEL_LENGTH && asksToConfirm(label);
  const confirmsAccount = confirms && isAboutAccount(label);
  const signsIn = !confirms && SIGN_IN.test(label);
  const isMute = !confirms && !signsIn && (spelledOut || NEUTRAL.test(label));
  const subjectActs = asksToAct(subject) && !isTrade(subject);
  if (
    REFUSE.test(`${label}\n${route}\n${head}`) ||
    (isMute && head && REFUSE.test(tail.split(/[,;]/)[0])) ||
    (ASIDE.test(label) && !(confirmsAccount && (button || subjectActs))) ||
    isTrade(label)
  ) {
    return 0;
  }
  const routeActs = ACTION_PATH.test(path) || asksToAct(route);
  const sentenceActs = asksToAct(sentence) && !isTrade(sentence);
  const isOffered = personal && (isMute || button);
  const isIntroduced = /:\W*$/.test(lead.slice(-8));
  return weigh([
    [3, confirms],
    [2, confirmsAccount],
    [2, signsIn],
    [isMute ? 3 : 1, sentenceActs],
    [1, isMute && sentenceActs && asksToConfirm(sentence)],
    [isMute ? 2 : 1, !sentenceActs && asksToAct(`${before}\n${next}`)],
    [2, routeActs],
    [2, subjectActs],
    [1, !subjectActs && (SIGN_UP.test(subject) || LINK.test(subject))],
    [1, personal],
    [1, routeActs && (hasSecret || isOffered)],
    [1, button && !signsIn],
    [1, isOffered && isMute && subjectActs],
    [1, isOffered && isMute && isAboutAccount(`${previous} ${sentence}`)],
    [1, isOffered && CAUTION.test(before + after)],
    [confirms ? -1 : -3, !personal],
    [-2, !personal && !asksToConfirm(`${label} ${sentence}`)],
    [-2, isTrade(subject) && !isAboutAccount(`${label} ${sentence}`)],
    [
      -4,
      !(routeActs && personal) &&
        ASIDE.test(isMute && !sentenceActs ? `${route} ${lead}` : route),
    ],
    [-5, REFUSE.test(lead) && (isIntroduced || !(subjectActs || hasSecret))],
  ]);
};
