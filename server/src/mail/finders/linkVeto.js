import {isWarning} from './intent.js';

const speaksForItself = ({label, sentence, address}) =>
  label.confirms ||
  label.signsIn ||
  label.agrees ||
  sentence.acts ||
  address.acts;

// A code explains the mail's talk of verifying, so its links need more.
const isPresented = ({link: {button, spelledOut}, label, sentence, hasCode}) =>
  hasCode
    ? label.mute &&
      (button || (spelledOut && sentence.points && sentence.offersChoice))
    : button ||
      sentence.neighbourActs ||
      sentence.points ||
      sentence.introduces ||
      !sentence.holdsLink ||
      !spelledOut;

const isMainAction = ({link: {button}, label, subject}) =>
  label.confirms &&
  (label.ofAccount ? button || subject.acts : button && subject.confirms);

// A slogan, or the "Visit our shop" under news that the deed is done.
const isOffTopic = ({label, sentence, address, subject}) =>
  !address.acts &&
  (label.confirms
    ? label.advertises && !subject.ofAccount && !sentence.ofAccount
    : subject.reports && !label.mute && !sentence.verifiesAccount);

// Codes and notices add where to change the password, just in case.
const isPrecaution = ({
  link,
  around,
  label,
  sentence,
  address,
  subject,
  hasCode,
}) =>
  !subject.offersReset &&
  (isWarning(
    `${around.head && around.previous} ${around.lead} ${link.label}`,
  ) ||
    ((hasCode || subject.reports) &&
      label.ofPassword &&
      sentence.holdsLink &&
      !address.hasSecret));

/** Whether a link is not the one, however many points it would collect. */
export const isRuledOut = facts =>
  !(speaksForItself(facts) || isPresented(facts)) ||
  [facts.label, facts.sentence, facts.address].some(({refuses}) => refuses) ||
  (facts.label.aside && !isMainAction(facts)) ||
  isOffTopic(facts) ||
  isPrecaution(facts);
