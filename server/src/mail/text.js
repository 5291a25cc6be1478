const CONTROLS = /[^\P{Cc}\s]/gu;
const INVISIBLE =
  /\u034f|[\p{Bidi_Control}\u00ad\u180e\u200b\u2060-\u2064\ufeff]/gu;
// Joiners shape Persian words and emoji; anywhere else they are padding.
const LOOSE_JOINERS = /\p{Join_C}{2,}|(?<!\S)\p{Join_C}|\p{Join_C}(?!\S)/gu;
const BLANKS = /[\s\u2800\u3164]+/g;

/** Text that PostgreSQL and JSON both accept. */
export const storable = text => text.replaceAll('\0', '').toWellFormed();

export const withoutInvisibles = text =>
  text.replace(CONTROLS, '').replace(INVISIBLE, '').replace(LOOSE_JOINERS, '');

export const oneLine = text =>
  withoutInvisibles(text.toWellFormed()).replace(BLANKS, ' ').trim();

/** Cuts without leaving half of a surrogate pair. */
export const clip = (text, length) =>
  text
    .slice(0, length)
    .replace(/[\ud800-\udbff]$/, '')
    .trimEnd();
