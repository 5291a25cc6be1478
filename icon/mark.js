import {readFileSync} from 'node:fs';

const LOGO_SIZE = 48;
const logo = readFileSync(new URL('logo.svg', import.meta.url), 'utf8');
// Joined, the logo's paths are a drop with the flap cut out of it.
const outline = [...logo.matchAll(/ d="([^"]+)"/g)].map(([, d]) => d).join('');

/** The mark, `mark` units wide, in the middle of a square of `size`. */
export const vectorDrawable = ({size, mark, color}) => `\
<?xml version="1.0" encoding="utf-8"?>
<!-- Made by icon/render.js. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${size}dp"
    android:height="${size}dp"
    android:viewportWidth="${size}"
    android:viewportHeight="${size}">
    <group
        android:scaleX="${mark / LOGO_SIZE}"
        android:scaleY="${mark / LOGO_SIZE}"
        android:translateX="${(size - mark) / 2}"
        android:translateY="${(size - mark) / 2}">
        <path
            android:fillColor="${color}"
            android:fillType="evenOdd"
            android:pathData="${outline}" />
    </group>
</vector>
`;

/** A page that the mark fills, but for `margin` logo units on each side. */
export const markPage = ({color, margin = 0, ground = 'none', radius = 0}) => `
  <svg
    viewBox="${-margin} ${-margin} ${LOGO_SIZE + 2 * margin} ${LOGO_SIZE + 2 * margin}"
    style="position: fixed; inset: 0; background: ${ground}; border-radius: ${radius}%">
    <path d="${outline}" fill="${color}" fill-rule="evenodd" />
  </svg>`;
