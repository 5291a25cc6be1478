const SANS = "-apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";
export const SERIF = "Georgia, 'Times New Roman', serif";

export const page = (...blocks) =>
  `<!doctype html>
<html lang="en">
<body style="margin:0;background:#ffffff">
<div style="max-width:520px;margin:0 auto;padding:24px 20px;font-family:${SANS};font-size:16px;line-height:1.5;color:#22262a">
${blocks.join('\n')}
</div>
</body>
</html>`;

export const wordmark = (name, color, family = SANS) =>
  `<div style="margin:0 0 22px;font-family:${family};font-size:26px;font-weight:700;letter-spacing:-0.5px;color:${color}">${name}</div>`;

/** The line that inboxes show under the subject. */
export const preheader = words => `<div style="display:none">${words}</div>`;

export const heading = words =>
  `<h1 style="margin:0 0 10px;font-size:22px;line-height:1.25">${words}</h1>`;

export const paragraph = words => `<p style="margin:0 0 20px">${words}</p>`;

export const button = (label, href, color) =>
  paragraph(
    `<a href="${href}" style="display:inline-block;padding:12px 24px;border-radius:8px;background:${color};color:#ffffff;font-weight:700;text-decoration:none">${label}</a>`,
  );

export const picture = (cid, alt) =>
  `<img src="cid:${cid}" alt="${alt}" style="display:block;width:100%;margin:0 0 16px;border-radius:10px">`;

export const footnote = words =>
  `<p style="margin:24px 0 0;padding-top:16px;border-top:1px solid #e6e8ea;font-size:13px;color:#62686e">${words}</p>`;

const factRow = ([label, value]) =>
  `<tr><td style="padding:5px 0;color:#565c62">${label}</td><td style="padding:5px 0;font-weight:700;text-align:right">${value}</td></tr>`;

export const facts = values =>
  `<table role="presentation" style="width:100%;margin:0 0 20px;padding:10px 16px;border-radius:10px;background:#f4f6f7;font-size:15px">${Object.entries(values).map(factRow).join('')}</table>`;
