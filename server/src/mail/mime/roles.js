const BODY_TYPES = ['text/plain', 'text/html'];
const OTHER_RENDITIONS = [
  'text/x-amp-html',
  'text/watch-html',
  'text/enriched',
];

const isLeaf = ({node}) => !node.multipart;

const isInlineText = ({node, type}) =>
  BODY_TYPES.includes(type) && node.disposition !== 'attachment';

const isBody = part => isInlineText(part) && !part.node.filename;

const shownParts = (part, wanted) => {
  if (isLeaf(part)) {
    return isBody(part) ? [part] : [];
  }
  const groups = part.children.map(child => shownParts(child, wanted));
  if (part.node.multipart !== 'alternative') {
    return groups.flat();
  }
  return (
    groups.findLast(group => group.some(({type}) => type === wanted)) ??
    groups.findLast(group => group.length > 0) ??
    []
  );
};

/** The parts that make up the body for a reader who prefers one type. */
export const bodyParts = (parts, wanted) =>
  parts.some(isBody)
    ? shownParts(parts[0], wanted)
    : parts.filter(isInlineText);

const repeatsBody = ({node, type}) =>
  node.parentNode.multipart === 'alternative' &&
  OTHER_RENDITIONS.includes(type);

// A Mac may send a file's Finder data beside it, under the same name.
const isResourceFork = ({node, type}) =>
  node.parentNode.multipart === 'appledouble' &&
  type === 'application/applefile';

export const fileParts = parts =>
  parts.filter(
    part =>
      isLeaf(part) &&
      !isBody(part) &&
      !repeatsBody(part) &&
      !isResourceFork(part),
  );

/** A multipart whose boundary never appears has swallowed its content. */
export const isUnreadable = parts =>
  parts.length === 0 ||
  (!parts.some(isBody) &&
    parts.some(part => !isLeaf(part) && part.children.length === 0));
