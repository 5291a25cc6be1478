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

export const keepsLines = ({style = ''}) =>
  /white-space\s*:\s*pre/i.test(style);

/** Whether a link that is all of this element's text looks like a button. */
export const isButton = ({bgcolor, style = '', class: classes = ''}) =>
  bgcolor !== undefined ||
  /background|border-radius|border\s*:\s*(?:solid|[1-9])/i.test(style) ||
  /btn|button|cta/i.test(classes);
