import {CAUTION} from '../words/code.js';
import {
  ACTION_PATH,
  ASIDE,
  FOLLOW,
  LINK,
  NEUTRAL,
  REFUSE,
  SIGN_IN,
  YES,
} from '../words/link.js';
import {weigh} from './best.js';
import {
  asksToAct,
  asksToConfirm,
  isAboutAccess,
  isAboutAccount,
  isTrade,
  isWarning,
} from './intent.js';
import {readPath} from './linkPath.js';
import {surroundings} from './sentences.js';

const MAX_LABEL_LENGTH = 70;

/** The evidence that a link is the one that confirms, signs in or resets. */
export const linkScore = (link, subject) => {
  const {label, spelledOut, button, before, after} = link;
  const {path, route, hasSecret, personal} = readPath(link.url);
  const {head, tail, lead, previous, next} = surroundings(before, after);
  const sentence = `${lead} ${tail}`;
  const confirms = label.length < MAX_LABEL_LENGTH && asksToConfirm(label);
  const confirmsAccount = confirms && isAboutAccount(label);
  const signsIn = !confirms && SIGN_IN.test(label);
  const agrees = label.search(YES) === 0;
  // A mute label, such as "here", does not say what the link does.
  const isMute =
    !confirms && !signsIn && (spelledOut || agrees || NEUTRAL.test(label));
  const subjectActs = asksToAct(subject) && !isTrade(subject);
  if (
    REFUSE.test(`${label}\n${route}\n${head}`) ||
    (isMute && head && REFUSE.test(tail.split(/[,;]/)[0])) ||
    (ASIDE.test(label) && !(confirmsAccount && (button || subjectActs))) ||
    isTrade(label) ||
    isWarning(`${lead} ${label}`, subject)
  ) {
    return 0;
  }
  const routeActs = ACTION_PATH.test(path) || asksToAct(route);
  const sentenceActs = asksToAct(sentence) && !isTrade(sentence);
  const subjectLinks = subjectActs && LINK.test(subject);
  const isOffered = personal && (isMute || button);
  const isIntroduced = /:\W*$/.test(lead.slice(-8));
  return weigh([
    // For the link: its label, the words around it, its address, the subject.
    [3, confirms],
    [2, confirmsAccount],
    [button || routeActs || sentenceActs || subjectLinks ? 2 : -2, signsIn],
    [isMute ? 3 : 1, sentenceActs],
    [1, isMute && sentenceActs && asksToConfirm(sentence)],
    [isMute ? 2 : 1, !sentenceActs && asksToAct(`${before}\n${next}`)],
    [2, routeActs],
    [2, subjectActs],
    [1, !subjectActs && (isAboutAccess(subject) || LINK.test(subject))],
    [1, personal],
    [1, routeActs && (hasSecret || isOffered)],
    [1, button && !signsIn],
    [1, isOffered && subjectActs && (isMute || asksToConfirm(subject))],
    [3, agrees && isOffered && isAboutAccount(`${label} ${subject}`)],
    [3, subjectLinks && signsIn],
    [
      1,
      isOffered &&
        spelledOut &&
        (FOLLOW.test(lead) || LINK.test(lead)) &&
        asksToAct(`${subject}\n${before}`),
    ],
    [1, isOffered && isMute && isAboutAccount(`${previous} ${sentence}`)],
    [1, isOffered && CAUTION.test(before + after)],
    // Against it: it is the same for everyone, or serves something else.
    [-2, isMute && !spelledOut && !sentenceActs && (head || tail)],
    [confirms || routeActs ? -1 : -2, !personal],
    [-4, !(personal || subjectLinks || asksToConfirm(`${label} ${sentence}`))],
    [-2, isTrade(subject) && !isAboutAccount(`${label} ${sentence}`)],
    [
      -4,
      !(routeActs && personal) &&
        ASIDE.test(isMute && !sentenceActs ? `${route} ${lead}` : route),
    ],
    [-5, REFUSE.test(lead) && (isIntroduced || !(subjectActs || hasSecret))],
  ]);
};
