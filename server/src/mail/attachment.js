import {fileOf} from './mime/file.js';
import {fileParts} from './mime/roles.js';
import {splitMail} from './mime/split.js';

/** The file that `render` listed under `part`, or null. */
export const extractAttachment = async (raw, part) => {
  const files = fileParts(await splitMail(raw));
  const found = files.find(({number}) => number === Number(part));
  return found ? fileOf(found) : null;
};
