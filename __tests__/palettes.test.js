import {PALETTES} from '../src/Palettes';

const TONES = ['text', 'muted', 'accent', 'danger', 'warning', 'success'];
const SURFACES = ['background', 'surface', 'accentSoft'];

const TEXT_ON_GROUND = [
  ...TONES.flatMap(tone => SURFACES.map(surface => [tone, surface])),
  // Filled buttons and toasts.
  ['onAccent', 'accent'],
  ['surface', 'danger'],
  ['background', 'text'],
  ['accentSoft', 'text'],
];

// As WCAG 2 defines them.
const luminance = colour => {
  const [red, green, blue] = [...Buffer.from(colour.slice(1), 'hex')]
    .map(byte => byte / 255)
    .map(part =>
      part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const contrast = (...colours) => {
  const levels = colours.map(colour => luminance(colour) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
};

test('contrast is measured right', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#777777', '#FFFFFF')).toBeCloseTo(4.48);
});

test.each(Object.entries(PALETTES))(
  'all text in %s keeps 4.5:1',
  (_, palette) => {
    const faint = TEXT_ON_GROUND.filter(
      ([text, ground]) => contrast(palette[text], palette[ground]) < 4.5,
    );
    expect(faint).toEqual([]);
  },
);
