export const MAX_MIME_DEPTH = 30;
export const MAX_MIME_PARTS = 500;
export const MAX_HTML_DEPTH = 256;
export const MAX_HTML_NODES = 100000;
export const MAX_TEXT_LINKS = 5000;
export const MAX_INLINE_IMAGE_BYTES = 8 * 1024 * 1024;
export const MAX_SEARCHED_CHARACTERS = 20000;
export const MAX_CANDIDATES = 100;
export const MAX_SUBJECT_LENGTH = 500;
export const MAX_SENDER_LENGTH = 254;
export const MAX_SNIPPET_LENGTH = 120;
export const MAX_FILENAME_BYTES = 240;

export class MailLimitError extends Error {
  name = 'MailLimitError';
}
