import {SCENES, drawLandscape} from './landscape.js';
import {
  button,
  footnote,
  heading,
  page,
  paragraph,
  picture,
  preheader,
  wordmark,
} from './layout.js';

const GREEN = '#1d6147';
const SITE = 'https://trailhead.example';

const cidOf = scene => `${scene}@trailhead.example`;

const inlineImage = (scene, size) => ({
  cid: cidOf(scene),
  filename: `${scene}.png`,
  content: drawLandscape(SCENES[scene], size),
});

const story = ({scene, alt, title, detail}) =>
  `<td style="width:48%;vertical-align:top">${picture(cidOf(scene), alt)}<a href="${SITE}/walks/${scene}" style="color:${GREEN};font-weight:700;text-decoration:none">${title}</a><div style="font-size:14px;color:#565c62">${detail}</div></td>`;

export const newsletterMail = () => {
  const lead =
    'Cold mornings bring the clearest views of the year. Pack a flask and set the alarm.';
  return {
    from: 'Trailhead Weekly <letters@trailhead.example>',
    subject: 'Three walks worth an early start',
    list: {unsubscribe: `${SITE}/unsubscribe`},
    text: `${lead}\n\nSee the routes: ${SITE}/walks\n`,
    html: page(
      preheader(lead),
      wordmark('Trailhead', GREEN),
      picture(cidOf('dawn'), 'The sun rising over violet ridges'),
      heading('First light on Heron Ridge'),
      paragraph(lead),
      button('See the route', `${SITE}/walks/dawn`, GREEN),
      '<table role="presentation" cellpadding="0" cellspacing="0" style="width:100%"><tr>',
      story({
        scene: 'forest',
        alt: 'Green hills under a pale sky',
        title: 'Fern Valley loop',
        detail: '9 km, easy',
      }),
      '<td></td>',
      story({
        scene: 'night',
        alt: 'A full moon over dark hills',
        title: 'Moonlit Saddle',
        detail: '14 km, steep',
      }),
      '</tr></table>',
      footnote(
        `One letter every Thursday. <a href="${SITE}/unsubscribe" style="color:inherit">Unsubscribe</a>`,
      ),
    ),
    attachments: [
      inlineImage('dawn', {width: 800, height: 440}),
      inlineImage('forest', {width: 400, height: 280}),
      inlineImage('night', {width: 400, height: 280}),
    ],
  };
};
