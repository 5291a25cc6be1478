// A stop after a short word, as in "no. 5", more often ends an abbreviation.
const STOP =
  /(?<!(?:^|\s)(?:no|nr|n|ref|tel|ext|num|inc|std|bzw|ggf))\.\s+|[!?;]\s*|[。।]/;
const STOP_OR_LINE = new RegExp(`${STOP.source}|\\n`);
const WRAPPED_LINE =
  /\n(?<=[\p{L},] ?\n)(?:(?=\p{Ll})|(?=\p{Lu})(?<=.{60}\n))/gu;
const TOUCHING_STOP = /\.(?<=\s\d{4,8}\.)(?=[A-Z][a-z])/g;

const hasWords = sentence => /[\p{L}\d©]/u.test(sentence);

/** Rejoins lines broken only to fit a width, and parts sentences that touch. */
export const unwrap = text =>
  text.replace(WRAPPED_LINE, ' ').replace(TOUCHING_STOP, '. ');

/**
 * The words around a spot in the text. `head` and `tail` are the two halves of
 * its own sentence; `lead` is the head or, failing that, the sentence before.
 */
export const surroundings = (before, after) => {
  const earlier = before.split(STOP_OR_LINE);
  const [tail, ...later] = after.split(STOP_OR_LINE);
  const [lead = '', previous = ''] = earlier.filter(hasWords).reverse();
  return {
    head: hasWords(earlier.at(-1)) ? lead : '',
    tail: hasWords(tail) ? tail : '',
    lead,
    previous,
    next: later.find(hasWords) ?? '',
  };
};
