import {Splitter} from '@zone-eu/mailsplit';
import {MailLimitError, MAX_MIME_DEPTH, MAX_MIME_PARTS} from '../limits.js';

const MEDIA_TYPE = /^[\w.+-]{1,127}\/[\w.+-]{1,127}/;

// A digest holds whole mails, which need not say what they are.
const isDigested = ({parentNode, headers}) =>
  parentNode.multipart === 'digest' && !headers.hasHeader('content-type');

const typeOf = ({contentType, filename}) =>
  MEDIA_TYPE.exec(contentType)?.[0] ??
  (filename ? 'application/octet-stream' : 'text/plain');

const tooDeep = () =>
  new MailLimitError(`MIME parts nest more than ${MAX_MIME_DEPTH} deep`);

const tooMany = () =>
  new MailLimitError(`Mail has more than ${MAX_MIME_PARTS} MIME parts`);

/**
 * Every MIME part in the order of the source, root first, still encoded.
 * An attached mail is one part. Mail that cannot be split has none.
 */
export const splitMail = raw =>
  new Promise((resolve, reject) => {
    const parts = new Map();
    const splitter = new Splitter({
      ignoreEmbedded: true,
      maxChildNodes: MAX_MIME_PARTS,
    });

    const add = node => {
      const parent = parts.get(node.parentNode);
      const part = {
        node,
        number: parts.size + 1,
        depth: (parent?.depth ?? 0) + 1,
        type: isDigested(node) ? 'message/rfc822' : typeOf(node),
        children: [],
        chunks: [],
      };
      parts.set(node, part);
      parent?.children.push(part);
      if (part.depth > MAX_MIME_DEPTH) {
        reject(tooDeep());
        splitter.destroy();
      }
    };

    splitter
      .on('data', piece => {
        if (piece.type === 'node') {
          add(piece);
        } else if (piece.type === 'body') {
          parts.get(piece.node)?.chunks.push(piece.value);
        }
      })
      // The splitter's two limits share one error code.
      .on('error', ({message}) =>
        message.includes('child nodes') ? reject(tooMany()) : resolve([]),
      )
      .on('end', () => resolve([...parts.values()]))
      .end(raw);
  });
