import {
  ACCOUNT,
  ACTION_PATH,
  ASIDE,
  CONFIRM,
  FINISH,
  NEUTRAL,
  REFUSE,
  SIGN_IN,
  SIGN_UP,
} from '../words/link.js';
import {OFFER, PURCHASE} from '../words/otherNumbers.js';
import {weigh} from './best.js';
import {surroundings} from './sentences.js';

const ORIGIN = /^https?:\/\/[^/?#]*/i;
const CAMPAIGN = /[?&](?:utm_\w+|ref|source|lang|locale)=[^&#]*/gi;
const SECRET_PARAMETER = /[?&#](?:\w*(?:token|key|code|hash)|[tkch])=./i;
const MAX_LABEL_LENGTH = 70;

const isRandom = piece =>
  piece.length > 19 ||
  (piece.length > 3 && /\d[a-zA-Z]|[a-zA-Z]\d|[a-z][A-Z]|\d{6}/.test(piece));

/** A link that acts for one person carries a secret. */
const isPersonal = path =>
  SECRET_PARAMETER.test(path) || path.split(/[^a-z\d]+/i).some(isRandom);

const asksToConfirm = words =>
  CONFIRM.test(words) || (FINISH.test(words) && SIGN_UP.test(words));

const asksToAct = words => asksToConfirm(words) || SIGN_IN.test(words);

const isAboutAccount = words => ACCOUNT.test(words) || SIGN_UP.test(words);

const isTrade = words =>
  (OFFER.test(words) || PURCHASE.test(words)) && !isAboutAccount(words);

/** The evidence that a link is the one that confirms, signs in or resets. */
export const linkScore = ({url, label, button, before, after}, subject) => {
  const path = url.slice(0, 1000).replace(ORIGIN, '').replace(CAMPAIGN, '');
  const route = path.toLowerCase().split('?')[0];
  const {head, tail, lead, previous, next} = surroundings(before, after);
  const sentence = `${lead} ${tail}`;
  const confirms = label.length < MAX_LABEL_LENGTH && asksToConfirm(label);
  const signsIn = !confirms && SIGN_IN.test(label);
  const isMute = !confirms && !signsIn && (!label || NEUTRAL.test(label));
  if (
    REFUSE.test(`${label}\n${route}\n${isMute ? lead : head}`) ||
    (isMute && head && REFUSE.test(tail.split(/[,;]/)[0])) ||
    (ASIDE.test(label) && !(confirms && isAboutAccount(label) && button)) ||
    isTrade(label)
  ) {
    return 0;
  }
  const personal = isPersonal(path);
  const routeActs = ACTION_PATH.test(path.toLowerCase()) || asksToAct(route);
  const sentenceActs = asksToAct(sentence) && !isTrade(sentence);
  const subjectActs = asksToAct(subject) && !isTrade(subject);
  return weigh([
    [3, confirms],
    [2, confirms && isAboutAccount(label)],
    [2, signsIn],
    [isMute ? 3 : 1, sentenceActs],
    [1, isMute && asksToConfirm(sentence) && isAboutAccount(sentence)],
    [isMute ? 2 : 0.5, !sentenceActs && asksToAct(`${previous}\n${next}`)],
    [2, routeActs],
    [2, subjectActs],
    [1, personal],
    [1, isMute && routeActs && personal],
    [1, routeActs && SECRET_PARAMETER.test(path)],
    [1, button && !signsIn],
    [confirms ? -1 : -3, !personal],
    [-2, !personal && !asksToConfirm(`${label} ${sentence}`)],
    [-4, !routeActs && ASIDE.test(isMute ? `${route} ${head}` : route)],
    [-4, !head && REFUSE.test(lead) && !asksToConfirm(subject) && !signsIn],
  ]);
};
