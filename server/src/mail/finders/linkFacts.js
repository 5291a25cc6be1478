import {CAUTION} from '../words/code.js';
import {
  ACTION_PATH,
  ASIDE,
  FOLLOW,
  LINK,
  NEUTRAL,
  OR,
  REFUSE,
  SIGN_IN,
  YES,
} from '../words/link.js';
import {
  asksToAct,
  asksToConfirm,
  isAboutAccess,
  isAboutAccount,
  isTrade,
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
    aside: ASIDE.test(label),
    refuses: REFUSE.test(label) || isTrade(label),
  };
};

export const sentenceFacts = ({before, after, label}, around) => {
  const {head, tail, lead, previous, next} = around;
  const sentence = `${label && tail ? head : lead} ${tail}`;
  const namesLink = LINK.test(`${lead} ${label}`);
  return {
    acts: asksToAct(sentence) && !isTrade(sentence),
    confirms: asksToConfirm(sentence),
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
  const acts = asksToAct(text) && !isTrade(text);
  return {
    text,
    acts,
    confirms: acts && asksToConfirm(text),
    namesLink: acts && LINK.test(text),
    hints: !acts && (isAboutAccess(text) || LINK.test(text)),
    ofAccount: isAboutAccount(text),
    trades: isTrade(text),
  };
};
