import { hues } from '../tokens';
import { line, moved, shape, type Artwork } from './artwork';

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
  return `<g fill="${color}" stroke="${hues.pink.edge}" stroke-width="0.9">${angles.map(petal).join('')}</g>`;
}

const FLOWER =
  petals(hues.pink.face, [-74, 74]) +
  petals('#F9B0CD', [-37, 37]) +
  petals('#FCD6E5', [0]) +
  `<ellipse cx="0" cy="-1" rx="5.5" ry="4" fill="${hues.gold.face}"/>`;

export const LILY: Artwork = { width: 60, height: 60, body: moved('translate(30 43)', FLOWER) };

export const WATER_LILY: Artwork = {
  width: 100,
  height: 52,
  body: moved('translate(0 14)', shape(PAD_OUTLINE, PAD_GREEN)) + moved('translate(44 32)', FLOWER),
};

/** The same with a shallow notch, which leaves its whole face to a label. */
const LABELLED_OUTLINE = 'M64 29L68 36.7A50 19 0 1 1 80 34.2z';

/** A pad to stand on: thick, and in a ring of ripples. */
function steppingPad(face: string, edge: string): Artwork {
  return {
    width: 120,
    height: 54,
    body:
      '<ellipse cx="60" cy="29" rx="60" ry="25" fill="#fff" fill-opacity="0.3"/>' +
      moved('translate(10 10)', shape(LABELLED_OUTLINE, edge)) +
      moved('translate(10 4)', shape(LABELLED_OUTLINE, face)),
  };
}

export const GREEN_PAD = steppingPad('#7DCB86', '#4A9F5A');
export const PALE_PAD = steppingPad('#C9E8C8', '#9ACFA9');

export const REEDS: Artwork = {
  width: 40,
  height: 60,
  body:
    shape('M14 59Q13 40 1 27Q7 44 9 59zM26 59Q29 42 39 33Q33 47 31 59z', '#6DBB77') +
    shape('M18 59Q18 40 22 27Q24 44 22 59z', PAD_GREEN) +
    line('M17 58Q17 30 13 2M24 58Q24 36 29 13', '#4FA35E', 2) +
    line('M13.9 9L15.3 21M27.7 20L26 29', '#B0764A', 5.5),
};

export const RIPPLES: Artwork = {
  width: 44,
  height: 11,
  body: line('M2 2h24M18 9h14M38 9h4', 'rgba(255,255,255,0.55)', 2.5),
};
