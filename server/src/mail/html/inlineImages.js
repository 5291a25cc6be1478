import libmime from 'libmime';
import {MAX_INLINE_IMAGE_BYTES} from '../limits.js';
import {bytesOf, sizeBound} from '../mime/decode.js';
import {headerOf} from '../mime/headers.js';

const DRAWABLE = /^image\/.*(?:png|jpe?g|gif|webp|avif|bmp|svg|icon)/;

const keyOf = id => id.replace(/[<>\s]/g, '').toLowerCase();

// Browsers tell bitmap formats apart by content, so any of their types serves.
const imageType = ({node, type}) =>
  type === 'application/octet-stream'
    ? libmime.detectMimeType(/\.\w+$/.exec(node.filename)?.[0] ?? 'png')
    : type;

const prefixOf = part => `data:${imageType(part)};base64,`;

/**
 * Which files the page shows in place, as Content-ID → `{part, uses}`.
 * Each use is a copy in the page, so each counts against the cap.
 */
export const chooseInlineImages = (contentIds, files) => {
  const counts = new Map();
  for (const key of contentIds.map(keyOf)) {
    counts.set(key, (counts.get(key) ?? 0) + 1);
  }
  const chosen = new Map();
  let room = MAX_INLINE_IMAGE_BYTES;
  for (const part of files.filter(file => DRAWABLE.test(imageType(file)))) {
    const key = keyOf(headerOf(part, 'content-id') || part.node.filename || '');
    const uses = counts.get(key) ?? 0;
    const bytes = uses * (prefixOf(part).length + sizeBound(part));
    if (uses > 0 && bytes <= room && !chosen.has(key)) {
      chosen.set(key, {part, uses});
      room -= bytes;
    }
  }
  return chosen;
};

/** Answers a Content-ID with its data URL, no more often than was counted. */
export const imageResolver = chosen => {
  const copies = new Map();
  for (const [key, {part, uses}] of chosen) {
    const url = prefixOf(part) + bytesOf(part).toString('base64');
    copies.set(key, Array(uses).fill(url));
  }
  return id => copies.get(keyOf(id))?.pop();
};
