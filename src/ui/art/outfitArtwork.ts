import type { FrogOutfitId } from '@/core';
import { hues } from '../tokens';
import { dot, line, moved, shape, sparkle } from './artwork';

// Drawn on the frog's head: its eyes are at (35, 22) and (85, 22), and a hat's brim is near y = 8.

/** How far above the frog's box a hat may reach. */
export const HEADROOM = 38;

const { gold, coral, blue, purple, pink, orange } = hues;
const WHITE = '#fff';
const FELT = '#45405A';
const DARK_FELT = '#322E45';

const FOREHEAD = shape('M49 8H71V23H49z', hues.green.face);

/** No sky shows between the eyes, under a hat. */
const hat = (tilt: number, part: string): string => FOREHEAD + moved(`rotate(${tilt} 60 10)`, part);
const overEachEye = (part: string): string => part + moved('translate(50 0)', part);
const mirrored = (part: string): string => part + moved('translate(120 0) scale(-1 1)', part);

function lens(rim: string, rimWidth: number, glass: string): string {
  return `<circle cx="35" cy="22" r="16" fill="${glass}" fill-opacity="0.18" stroke="${rim}" stroke-width="${rimWidth}"/>`;
}

function daisy(x: number, y: number): string {
  const petals = [0, 72, 144, 216, 288].map((turn) =>
    moved(`rotate(${turn})`, dot(0, -5, 3.8, WHITE)),
  );
  return moved(`translate(${x} ${y})`, petals.join('') + dot(0, 0, 3.2, orange.face));
}

export const OUTFIT_SHAPES: Record<FrogOutfitId, string> = {
  party: hat(
    7,
    shape('M60-28L79 10Q60 19 41 10z', pink.face) +
      shape(
        'M54.5-17L63-22L66-16L50-8zM46.5-1L69-10L72-4L42.5 7zM51 13.5L75 2L78 8L66 14z',
        WHITE,
      ) +
      line('M42 10Q60 18 78 10', blue.face, 5) +
      dot(60, -28, 6.5, gold.face),
  ),
  cap: hat(
    -5,
    dot(58, -21, 3.5, gold.face) +
      shape('M30 7Q30-21 58-21T86 7Q58 13 30 7z', coral.face) +
      shape('M52 9Q50-12 58-21Q83-20 86 7z', WHITE) +
      sparkle(68, -7, 1.2, blue.edge) +
      shape('M50 6Q84-5 106 5Q110 10 103 11Q80 7 54 12Q48 11 50 6z', coral.edge),
  ),
  shades:
    line('M50 16Q60 11 70 16M19 15L13 19M101 15L107 19', pink.edge, 4) +
    overEachEye(
      shape('M23 6H47Q54 6 54 14Q54 39 35 39T16 14Q16 6 23 6z', pink.edge) +
        shape('M25 10H45Q50 10 50 15Q50 35 35 35T20 15Q20 10 25 10z', DARK_FELT) +
        line('M26 23L34 15M31 26L36 21', '#B9B3DB', 2.6),
    ),
  sunhat: hat(
    -4,
    '<ellipse cx="60" cy="4" rx="50" ry="9" fill="#E3B65C"/>' +
      '<ellipse cx="60" cy="2" rx="50" ry="8" fill="#F7D98B"/>' +
      shape('M36 1Q35-24 60-24T84 1Q60 8 36 1z', '#FBE3A2') +
      shape('M36.5-8Q60-2 83.5-8L84 1Q60 8 36 1z', coral.face) +
      daisy(77, -5),
  ),
  specs:
    line('M51 20Q60 13 69 20M19 20L13 24M101 20L107 24', purple.edge, 3.5) +
    overEachEye(lens(purple.edge, 4, WHITE)),
  bow: hat(
    10,
    mirrored(
      shape('M60 2Q46-20 33-16Q26-3 33 11Q47 14 60 2z', pink.face) +
        shape('M60 2Q50-8 43-5Q46 4 60 2z', pink.edge) +
        dot(37, -9, 2.3, WHITE) +
        dot(35, 2, 2.3, WHITE) +
        dot(43, 7, 2, WHITE),
    ) + dot(60, 2, 7.5, pink.edge),
  ),
  tophat: hat(
    -7,
    shape('M41 6L37-27Q60-36 83-27L79 6z', FELT) +
      shape('M39.7-6Q60-1 80.3-6L79 6H41z', coral.face) +
      line('M45-24L46-12', '#6E6890', 3) +
      shape('M27 0Q60 9 93 0Q98 2 94 7Q60 19 26 7Q22 2 27 0z', DARK_FELT),
  ),
  goggles:
    line('M78 63Q108 68 108 42V2', gold.face, 6) +
    line('M108 4V-4', coral.face, 8) +
    line('M52 22H68M18 24L14 34M102 24L106 34', blue.edge, 6) +
    overEachEye(lens(blue.edge, 6, blue.face) + line('M25 19Q26 14 31 12', WHITE, 2.4)) +
    dot(104, -16, 3.5, blue.tint) +
    dot(111, -25, 2.5, blue.tint),
  wizard: hat(
    0,
    '<ellipse cx="60" cy="5" rx="43" ry="8" fill="#5D47BD"/>' +
      shape(
        'M37 4Q46-16 54-28Q62-39 76-32Q86-28 89-19Q80-24 73-21Q76-8 83 4Q60 12 37 4z',
        '#7A5FE0',
      ) +
      line('M39 2Q60 9 81 2', gold.face, 4) +
      sparkle(56, -9, 1.1, gold.face) +
      sparkle(65, -23, 0.7, WHITE) +
      sparkle(70, -6, 0.6, WHITE) +
      dot(89, -18, 4, gold.face),
  ),
  pirate: hat(
    0,
    shape('M15 3Q28-2 34-14Q44-30 60-30T86-14Q92-2 105 3Q100 13 60 9Q20 13 15 3z', DARK_FELT) +
      line('M15 3Q28-2 34-14Q44-30 60-30T86-14Q92-2 105 3', gold.face, 3) +
      line('M49-6L71 3M71-6L49 3', WHITE, 3) +
      dot(60, -14, 7.5, WHITE) +
      line('M58-7H62', WHITE, 5) +
      mirrored(dot(57, -14, 2, DARK_FELT)),
  ),
  graduate: hat(
    -5,
    shape('M39-8H81V8Q60 17 39 8z', DARK_FELT) +
      shape('M60-25L103-11L60 2L17-11z', FELT) +
      line('M60-12L95-8V3', gold.face, 2.4) +
      shape('M95 0L100 14H90z', gold.face) +
      dot(60, -12, 3, gold.face),
  ),
  crown: hat(
    0,
    shape('M36 8L30-19L47-7L60-27L73-7L90-19L84 8z', gold.face) +
      line('M37 7Q60 13 83 7', gold.edge, 7) +
      mirrored(dot(30, -20, 4, gold.edge) + dot(44, 0, 3, blue.face)) +
      dot(60, -28, 4.5, gold.edge) +
      shape('M60-12L66-4L60 4L54-4z', coral.edge),
  ),
};
