import libbase64 from 'libbase64';
import libmime from 'libmime';
import charset from 'libmime/lib/charset';
import libqp from 'libqp';
import {storable} from '../text.js';

// libmime would run a paragraph that ends in a space into the next one.
const LAST_SPACES = /(?<! ) +(?=\r?\n\r?\n)/g;

export const bytesOf = ({node, chunks}) => {
  const encoded = Buffer.concat(chunks);
  if (node.encoding === 'base64') {
    return libbase64.decode(encoded.toString('latin1'));
  }
  return node.encoding === 'quoted-printable' ? libqp.decode(encoded) : encoded;
};

/** An upper bound on `bytesOf(part).length` that costs no decoding. */
export const sizeBound = ({node, chunks}) =>
  chunks.reduce((total, chunk) => total + chunk.length, 0) *
  (node.encoding === 'base64' ? 0.75 : 1);

export const textOf = part => {
  const {flowed, delSp} = part.node;
  const text = storable(charset.decode(bytesOf(part), part.node.charset));
  return flowed
    ? libmime.decodeFlowed(text.replace(LAST_SPACES, ''), delSp)
    : text;
};
