import {MAX_SEARCHED_CHARACTERS, MAX_SNIPPET_LENGTH} from './limits.js';
import {clip, oneLine} from './text.js';

const WORD = /\S+/g;
const CLUTTER = /[<([]?https?:\/\/[!-~]+|[-=_*~#─━]{3,}|^[>()[\]|]+$/g;

const firstWords = (text, tidy) => {
  let words = '';
  for (const [word] of text.matchAll(WORD)) {
    words = `${words} ${tidy(word)}`.trim();
    if (words.length > MAX_SNIPPET_LENGTH) {
      return `${clip(words, MAX_SNIPPET_LENGTH - 1)}…`;
    }
  }
  return words;
};

/** The opening words, without links and rulers unless there is nothing else. */
export const snippetOf = text => {
  const opening = text.trimStart().slice(0, MAX_SEARCHED_CHARACTERS);
  return (
    firstWords(opening, word => oneLine(word.replace(CLUTTER, ' '))) ||
    firstWords(opening, oneLine)
  );
};
