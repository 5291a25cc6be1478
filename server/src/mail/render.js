import {findLinks} from '@dewpost/rules';
import {findActionLink} from './finders/link.js';
import {htmlFromText} from './html/fromText.js';
import {imageResolver} from './html/inlineImages.js';
import {sanitise} from './html/sanitise.js';
import {MAX_SEARCHED_CHARACTERS} from './limits.js';
import {fileOf} from './mime/file.js';
import {headersOf, subjectOf} from './mime/headers.js';
import {isUnreadable} from './mime/roles.js';
import {plainTextOf, readMail} from './read.js';
import {storable} from './text.js';

const isBlank = ({html, page}) => !page.text && !/<img|background/i.test(html);

const safeHtml = ({html, page, flatten, images}) =>
  flatten ? htmlFromText(page) : sanitise(html, imageResolver(images));

// The extra length keeps whole a link that starts inside the searched text.
const plainPage = text => ({
  text,
  links: findLinks(text.slice(0, 2 * MAX_SEARCHED_CHARACTERS)),
});

// HTML may spell out its link without making it an anchor.
const actionLink = (subject, page, text) =>
  (page && findActionLink(subject, page)) ??
  findActionLink(subject, plainPage(page?.text || (text ?? '')));

const listed = part => {
  const {content, ...file} = fileOf(part);
  return {part: part.number, ...file, size: content.length};
};

/** All that the message and details screens show. */
export const render = async raw => {
  const mail = await readMail(raw);
  const {root, parts, page} = mail;
  const unreadable = isUnreadable(parts);
  const text = plainTextOf(parts);
  const link = actionLink(subjectOf(root), page, text);
  return {
    text: unreadable ? storable(new TextDecoder().decode(raw)) : text,
    html: page && !isBlank(mail) ? safeHtml(mail) : null,
    link: link?.url ?? null,
    link_purpose: link?.purpose ?? null,
    headers: headersOf(root),
    unreadable,
    attachments: mail.attached.map(listed),
  };
};
