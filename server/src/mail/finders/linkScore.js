import {weigh} from './best.js';
import {addressFacts, labelFacts, sentenceFacts} from './linkFacts.js';
import {isRuledOut} from './linkVeto.js';
import {surroundings} from './sentences.js';

/** The evidence that a link is the one that confirms, signs in or resets. */
export const linkScore = (link, subject, hasCode) => {
  const {button, spelledOut} = link;
  const around = surroundings(link.before, link.after);
  const label = labelFacts(link);
  const sentence = sentenceFacts(link, around);
  const address = addressFacts(link.url);
  const {mute} = label;
  const {personal} = address;
  const confirmsAccount = label.confirms && label.ofAccount;
  if (isRuledOut({link, around, label, sentence, address, subject, hasCode})) {
    return 0;
  }
  const offered = personal && (mute || button);
  const isExpected = subject.namesLink || (hasCode && sentence.holdsLink);
  const standsOut = button || address.acts || sentence.acts || isExpected;
  const isAside = address.aside || (mute && !sentence.acts && sentence.aside);
  const isDoubtful =
    sentence.introduces || !(subject.acts || address.hasSecret);
  return weigh([
    [confirmsAccount ? 5 : 3, label.confirms],
    [standsOut ? 2 : -2, label.signsIn],
    [3, label.signsIn && isExpected],
    [3, label.agrees && offered && (label.ofAccount || subject.ofAccount)],
    [1, button && !label.signsIn],

    [mute ? 3 : 1, sentence.acts],
    [1, mute && sentence.acts && sentence.confirms],
    [2, button && sentence.verifiesAccount],
    [mute ? 2 : 1, !sentence.acts && sentence.neighbourActs],
    [
      1,
      offered &&
        spelledOut &&
        (sentence.points || (sentence.introduces && subject.confirms)) &&
        (subject.acts || sentence.neighbourActs),
    ],
    [1, offered && mute && sentence.ofAccount],
    [1, offered && sentence.cautions],
    [
      -2,
      mute &&
        !spelledOut &&
        !sentence.acts &&
        !sentence.points &&
        sentence.holdsLink,
    ],
    [-5, sentence.followsRefusal && isDoubtful],

    [address.hasSecret || offered ? 3 : 2, address.acts],
    [1, personal],
    [label.confirms || address.acts ? -1 : -2, !personal],
    [
      -4,
      !(personal || subject.namesLink || label.confirms || sentence.confirms),
    ],
    [-4, isAside && !(address.acts && personal)],

    [2, subject.acts],
    [1, subject.hints],
    [1, offered && (mute ? subject.acts : subject.confirms)],
    [-2, subject.trades && !label.ofAccount && !sentence.ofAccount],
  ]);
};
