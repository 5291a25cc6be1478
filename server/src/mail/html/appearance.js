const UNSEEN =
  /(?:^|[;\s])(?:display\s*:\s*none|visibility\s*:\s*hidden|opacity\s*:\s*0(?![.\d]))/i;
const FLAT = /(?:^|[;\s])(?:max-)?height\s*:\s*0(?![.\d])/i;
const CLIPPED = /overflow\s*:\s*hidden/i;
const PREHEADER = /(?:^|\s)(?:preheader|preview-?text)(?:\s|$)/i;

export const isHidden = ({hidden, style = '', class: classes = ''}) =>
  hidden !== undefined ||
  UNSEEN.test(style) ||
  (CLIPPED.test(style) && FLAT.test(style)) ||
  PREHEADER.test(classes);

export const isButton = ({style = '', class: classes = ''}) =>
  /background|padding/i.test(style) || /btn|button|cta/i.test(classes);
