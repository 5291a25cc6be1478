import {CAUTION, PASSWORD} from '../words/code.js';
import {
  ACTION_PATH,
  FOLLOW,
  LINK,
  NEUTRAL,
  OR,
  RESET,
  SIGN_IN,
  VERIFY,
  YES,
} from '../words/link.js';
import {ASIDE, DONE, OTHER_TOPIC, REFUSE} from '../words/otherLinks.js';
import {
  asksToAct,
  asksToConfirm,
  isAboutAccess,
  isAboutAccount,
  isSlogan,
  isTrade,
  namesRequest,
} from './intent.js';
import {readPath} from './linkPath.js';

const MAX_LABEL_LENGTH = 70;

/** A `mute` label, such as "here", does not say what the link does. */
export const labelFacts = ({label, spelledOut}) => {
  const confirms =
    label.length < MAX_LABEL_LENGTH &&
    !label.endsWith('?') &&
    asksToConfirm(label);
  const signsIn = !confirms && SIGN_IN.test(label);
  const agrees = label.search(YES) === 0;
  return {
    confirms,
    signsIn,
    agrees,
    mute:
      !confirms && !signsIn && (spelledOut || agrees || NEUTRAL.test(label)),
    ofAccount: isAboutAccount(label),
    ofPassword: PASSWORD.test(label),
    advertises: isSlogan(label),
    // "Verify in the app" still verifies.
    aside: (confirms ? OTHER_TOPIC : ASIDE).test(label),
    refuses: REFUSE.test(label) || isTrade(label),
  };
};

/** The sentence that holds a link or, if it stands alone, leads up to it. */
export const sentenceOf = (label, {head, tail, lead}) =>
  `${label && tail ? head : lead} ${tail}`;

export const sentenceFacts = ({before, after, label}, around) => {
  const {head, tail, lead, previous, next} = around;
  const sentence = sentenceOf(label, around);
  const namesLink = LINK.test(`${lead} ${label}`);
  return {
    acts: asksToAct(sentence) && !isTrade(sentence),
    confirms: asksToConfirm(sentence),
    verifiesAccount:
      VERIFY.test(sentence) &&
      !DONE.test(sentence) &&
      isAboutAccount(`${previous} ${sentence}`),
    neighbourActs: asksToAct(`${before}\n${next}`),
    ofAccount: isAboutAccount(`${previous} ${lead} ${tail}`),
    cautions: CAUTION.test(before + after),
    offersChoice: namesLink || OR.test(lead),
    points: namesLink || FOLLOW.test(`${lead} ${label}`),
    introduces: /:\W*$/.test(lead.slice(-8)),
    holdsLink: Boolean(head || tail),
    aside: ASIDE.test(head ? `${previous} ${sentence}` : sentence),
    refuses: REFUSE.test(head && `${head} ${tail.split(',')[0]}`),
    followsRefusal: REFUSE.test(lead),
  };
};

export const addressFacts = url => {
  const {path, route, hasSecret, personal} = readPath(url);
  return {
    hasSecret,
    personal,
    acts: ACTION_PATH.test(path) || asksToAct(route),
    aside: ASIDE.test(route),
    refuses: REFUSE.test(route),
  };
};

export const subjectFacts = text => {
  const reports = DONE.test(text) && !LINK.test(text);
  const confirms = asksToConfirm(text) || (!reports && namesRequest(text));
  const acts = (confirms || SIGN_IN.test(text)) && !isTrade(text);
  return {
    text,
    acts,
    confirms: acts && confirms,
    namesLink: acts && LINK.test(text),
    hints: !acts && (isAboutAccess(text) || LINK.test(text)),
    ofAccount: isAboutAccount(text),
    trades: isTrade(text) || isSlogan(text),
    reports,
    offersReset: !reports && (PASSWORD.test(text) || RESET.test(text)),
  };
};
