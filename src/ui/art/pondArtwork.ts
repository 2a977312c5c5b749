import { hues } from '../tokens';
import { line, type Artwork } from './artwork';

export const PAD_GREEN = '#8FD098';
export const PAD_SHADE = '#77C083';

/** An ellipse that fills 100 × 38, with a notch at the lower right. */
const PAD_OUTLINE =
  'M60 22L75 35.5C67.4 37.1 58.8 38 50 38C22.4 38 0 29.5 0 19S22.4 0 50 0S100 8.5 100 19C100 22.3 97.7 25.6 93.3 28.5z';

export function lilyPad(color: string): Artwork {
  return { width: 100, height: 38, body: `<path d="${PAD_OUTLINE}" fill="${color}"/>` };
}

function petals(color: string, angles: number[]): string {
  const petal = (angle: number): string =>
    `<path d="M0 0C-13-8-9-22 0-30C9-22 13-8 0 0z" transform="rotate(${angle})"/>`;
  return `<g fill="${color}" transform="translate(44 34)">${angles.map(petal).join('')}</g>`;
}

export const WATER_LILY: Artwork = {
  width: 100,
  height: 52,
  body:
    `<path d="${PAD_OUTLINE}" fill="${PAD_GREEN}" transform="translate(0 14)"/>` +
    petals(hues.pink.face, [-72, 72]) +
    petals('#F9BAD3', [-36, 36]) +
    petals(hues.pink.tint, [0]),
};

export const REEDS: Artwork = {
  width: 40,
  height: 60,
  body:
    `<path d="M16 59Q14 38 1 28Q9 44 11 59zM24 59Q28 42 39 34Q31 47 29 59z" fill="${PAD_GREEN}"/>` +
    line('M18 58Q18 30 14 2M22 58Q23 36 28 13', PAD_SHADE, 2) +
    line('M14.9 9L16.3 21M26.7 20L25 29', '#C39A6B', 5.5),
};

export const RIPPLES: Artwork = {
  width: 44,
  height: 11,
  body: line('M2 2h24M18 9h14M38 9h4', '#E6F5FB', 3),
};
