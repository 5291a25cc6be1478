// The mode that mail is built for: it leaves no gap under images in tables.
const USUAL_DOCTYPE =
  '<!DOCTYPE html PUBLIC "-//W3C//DTD XHTML 1.0 Transitional//EN">';
const DOCTYPE = /^<!doctype [^<>]*>/i;

const STYLE_BLOCK = /(<style)([^]*?(?:<\/style>|$))/g;
const STYLE_ATTRIBUTE = /(<[^<>]* style=")([^"]*)/g;
const SCHEME_QUERY = /prefers-color-scheme\s*:\s*(dark|light)/gi;
const SCHEME_PROPERTY = /(^|[\s;{])color-scheme(?=\s*:)/gi;
const ALWAYS = 'min-width:0';
const NEVER = 'min-width:999999px';

// A blank page is dark on a dark phone, so the ground is painted white, and
// `::before` spreads the body's own colour over it.
// `:where` has no weight, so any rule of the sender's wins over those defaults.
const STYLES = `
html{color-scheme:only light!important;background:#fff!important;overflow:auto!important}
body{overflow:visible!important}
body::before{content:"";position:fixed;inset:0;z-index:-1;background-color:inherit}
:where(html){color:#1b1f23;overflow-wrap:break-word;-webkit-text-size-adjust:100%;
font-family:-apple-system,Roboto,"Segoe UI",Helvetica,Arial,sans-serif}
:where(body:not([marginwidth],[leftmargin])){margin:16px}
:where(body){line-height:1.45}
:where(img:not(table img)){max-width:100%}
:where(img[width]:not(table img)){height:auto}
:where(pre){white-space:pre-wrap}
:where(blockquote:not([style],[class])){margin:1em 0;padding-left:12px;border-left:3px solid #d5dadd}
`;

const policy = remoteImages =>
  [
    "default-src 'none'",
    "style-src 'unsafe-inline'",
    remoteImages ? 'img-src data: https:' : 'img-src data:',
    'font-src data:',
    "base-uri 'none'",
    "form-action 'none'",
    // A release allows no plain HTTP, so such images are asked for over HTTPS.
    'upgrade-insecure-requests',
  ].join('; ');

// Media queries follow the phone, whatever scheme the page itself asks for.
const lightCss = (_, opening, css) =>
  opening +
  css
    .replace(SCHEME_QUERY, query => (/dark$/i.test(query) ? NEVER : ALWAYS))
    .replace(SCHEME_PROPERTY, '$1--unused');

/** The whole page for the mail view, around HTML that the server sanitised. */
export const mailDocument = (html, {remoteImages}) =>
  [
    DOCTYPE.exec(html)?.[0] ?? USUAL_DOCTYPE,
    '<html><head><meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${policy(remoteImages)}">`,
    '<meta http-equiv="x-dns-prefetch-control" content="off">',
    '<meta name="referrer" content="no-referrer">',
    // With no initial scale, a phone zooms out until a wide mail fits.
    '<meta name="viewport" content="width=device-width">',
    `<style>${STYLES}</style></head>`,
    // No body tag of ours: the sender's own brings its colours with it.
    html
      .replace(DOCTYPE, '')
      .replace(STYLE_BLOCK, lightCss)
      .replace(STYLE_ATTRIBUTE, lightCss),
  ].join('');
