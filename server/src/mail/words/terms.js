/** Letters of the scripts in which a word ends at a space. */
export const LETTER = '[a-z\\u00df-\\u024f\\u0370-\\u052f]';

const IS_LETTER = new RegExp(LETTER);
const ACCENTS = /[\u0300-\u036f]/g;

/** Lower case without accents or full-width forms: how words are compared. */
export const fold = text =>
  text
    .normalize('NFKD')
    .replace(ACCENTS, '')
    .normalize('NFC')
    .toLowerCase()
    .replaceAll('’', "'")
    .replaceAll('ı', 'i')
    .replaceAll('\u2010', '-');

const sourceOf = term => {
  const stem = term
    .replaceAll('*', '')
    .replace(/[.$+?()]/g, '\\$&')
    .replaceAll(' ', '[ _-]?');
  if (term.endsWith('*')) {
    return `${stem}${LETTER}{0,24}`;
  }
  return IS_LETTER.test(term.at(-1)) ? `${stem}(?!${LETTER})` : stem;
};

/**
 * A pattern for any of the terms, which commas or line ends separate.
 * `*` lets a word run on at that end; a space may be a hyphen or be left out.
 */
export const terms = list => {
  const all = [
    ...new Set(
      fold(list)
        .trim()
        .split(/\s*[,\n]\s*/),
    ),
  ];
  const startsWord = term => IS_LETTER.test(term[0]);
  const words = all.filter(startsWord).map(sourceOf);
  const others = all.filter(term => !startsWord(term)).map(sourceOf);
  return new RegExp(
    [`(?<!${LETTER})(?:${words.join('|')})`, ...others].join('|'),
  );
};

/** A template tag that builds one pattern out of others. */
export const pattern = (strings, ...parts) =>
  new RegExp(
    String.raw(strings, ...parts.map(part => `(?:${part.source ?? part})`)),
  );
