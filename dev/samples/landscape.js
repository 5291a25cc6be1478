import {PNG} from 'pngjs';

const RIDGES = 5;

/** Colours are [red, green, blue]; the sun's place is a share of the picture. */
export const SCENES = {
  dawn: {
    sky: [255, 190, 150],
    haze: [255, 234, 200],
    ground: [52, 44, 88],
    sun: {x: 0.7, y: 0.3},
    seed: 1,
  },
  forest: {
    sky: [160, 212, 226],
    haze: [232, 244, 222],
    ground: [16, 70, 54],
    sun: {x: 0.26, y: 0.22},
    seed: 4,
  },
  night: {
    sky: [22, 32, 78],
    haze: [112, 128, 190],
    ground: [10, 14, 38],
    sun: {x: 0.74, y: 0.2},
    seed: 9,
  },
};
const SUNLIGHT = [255, 252, 240];

const mix = (from, to, share) => {
  const clamped = Math.min(1, Math.max(0, share));
  return clamped === 0
    ? from
    : from.map((channel, index) => channel + (to[index] - channel) * clamped);
};

/** How far down the picture a ridge's crest lies, as a share of its height. */
const crest = (across, ridge, seed) => {
  const phase = seed + ridge * 2.3;
  const peak = frequency =>
    Math.asin(0.97 * Math.sin(across * frequency + phase * frequency));
  return (
    0.44 +
    ridge * 0.11 +
    0.055 * peak(7 - ridge * 0.6) +
    0.018 * peak(19 - ridge * 2) +
    0.004 * peak(53)
  );
};

/** A PNG of hills that fade into haze. `deflateLevel: 0` leaves it large. */
export const drawLandscape = (
  {sky, haze, ground, sun, seed},
  {width, height, deflateLevel = 6},
) => {
  const png = new PNG({width, height});
  for (let x = 0; x < width; x++) {
    const ridges = Array.from({length: RIDGES}, (_, ridge) => ({
      top: crest(x / width, ridge, seed) * height,
      color: mix(haze, ground, (ridge + 1) / RIDGES),
    }));
    for (let y = 0; y < height; y++) {
      const fromSun = Math.hypot(x - sun.x * width, y - sun.y * height);
      const air = mix(
        mix(sky, haze, (2 * y) / height),
        SUNLIGHT,
        height * 0.1 - fromSun,
      );
      const pixel = ridges.reduce(
        (behind, {top, color}) => mix(behind, color, y - top),
        air,
      );
      png.data.set([...pixel, 255], (y * width + x) * 4);
    }
  }
  return PNG.sync.write(png, {colorType: 2, deflateLevel});
};
