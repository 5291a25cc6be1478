const names = list => list.trim().split(/\s+/);

export const BLOCK_TAGS = names(`
  div p td tr table tbody th thead tfoot caption h1 h2 h3 h4 h5 h6 hgroup
  ul ol li menu dl dt dd blockquote pre hr center address article aside
  section header footer main nav figure figcaption details summary
  fieldset legend body
`);

export const TAGS = [
  ...BLOCK_TAGS,
  ...names(`
    a span img br b strong i em u s strike del ins font small big sub sup
    code kbd samp tt var mark abbr acronym cite dfn q time bdi bdo wbr nobr
    ruby rt rp button label picture map area col colgroup html head style
  `),
];

/** Any other tag is dropped too, but leaves its content behind. */
export const DROPPED_WITH_CONTENT = names(`
  script title template iframe noframes noembed textarea select datalist
  svg xml
`);

// No target: Android's web view would open it past the app's link handler.
export const ATTRIBUTES = {
  '*': names(`
    style class id align valign width height bgcolor background border
    cellpadding cellspacing colspan rowspan role dir lang title hidden
    color face size nowrap bordercolor span scope clear noshade
    aria-label aria-hidden aria-level aria-roledescription
  `),
  a: names('href name'),
  area: names('href alt shape coords'),
  body: names('text link vlink marginwidth marginheight leftmargin topmargin'),
  details: names('open'),
  img: names('src alt hspace vspace usemap'),
  li: names('type value'),
  map: names('name'),
  ol: names('type start reversed'),
  style: names('media'),
  table: names('rules frame summary'),
  ul: names('type'),
};
