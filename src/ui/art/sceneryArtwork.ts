import { hues } from '../tokens';
import { dot, line, moved, shape, sparkle, type Artwork } from './artwork';

const at = (x: number, y: number, scale: number, part: string): string =>
  moved(`translate(${x} ${y}) scale(${scale})`, part);

export const CLOUD: Artwork = {
  width: 64,
  height: 36,
  body: shape(
    'M13 36A12 12 0 0 1 14 12A17 17 0 0 1 47 13A12 12 0 1 1 52 36z',
    'rgba(255,255,255,0.85)',
  ),
};

export const STARS: Artwork = {
  width: 64,
  height: 36,
  body:
    sparkle(8, 22, 0.8, '#FFF3C4') +
    sparkle(40, 8, 1.1, '#FFF3C4') +
    dot(24, 6, 1.2, '#fff') +
    dot(34, 31, 1, '#fff') +
    dot(60, 24, 1.4, '#fff'),
};

const HALO = dot(40, 40, 40, 'rgba(255,250,220,0.3)');

export function sun(color: string): Artwork {
  return { width: 80, height: 80, body: HALO + dot(40, 40, 30, color) };
}

export const MOON: Artwork = {
  width: 80,
  height: 80,
  body:
    dot(40, 40, 36, 'rgba(255,250,220,0.14)') +
    dot(40, 40, 26, '#FFF6D6') +
    dot(31, 31, 5, '#EFE2B4') +
    dot(50, 38, 3.5, '#EFE2B4') +
    dot(39, 51, 4, '#EFE2B4'),
};

export const RAINBOW: Artwork = {
  width: 80,
  height: 62,
  body: ['#F8A79C', '#FBDD85', '#A8DFAE', '#B9A8F5']
    .map((color, band) => {
      const radius = 37 - band * 4.5;
      return line(`M${40 - radius} 56V48a${radius} ${radius} 0 0 1 ${2 * radius} 0V56`, color, 5);
    })
    .join(''),
};

function tree(leaves: string, light: string): string {
  return (
    line('M0 0V-18', '#A9794F', 4) +
    dot(-9, -21, 10, leaves) +
    dot(9, -21, 10, leaves) +
    dot(0, -31, 12, leaves) +
    dot(-4, -33, 2.5, light) +
    dot(8, -23, 2.5, light) +
    dot(-9, -20, 2, light)
  );
}

/** A large one and a small one, standing on the far bank. */
function grove(one: string): Artwork {
  return { width: 80, height: 56, body: at(24, 50, 1.1, one) + at(60, 52, 0.75, one) };
}

export const APPLE_TREES = grove(tree('#63B872', hues.coral.face));
export const BLOSSOM_TREES = grove(tree('#F7B3D0', '#fff'));
export const PINES = grove(
  line('M0 0V-8', '#7A5538', 4) + shape('M0-44L11-27H6L16-7H-16L-6-27H-11z', '#3F8462'),
);

export const WINDMILL: Artwork = {
  width: 80,
  height: 60,
  body:
    shape('M29 56L34 24H46L51 56z', '#FFF8EA') +
    shape('M31 25Q40 9 49 25zM37 56V48Q40 43 43 48V56z', hues.coral.face) +
    line('M25 7L55 37M55 7L25 37', '#A9794F', 1.8) +
    line('M24 6L32 14M56 6L48 14M24 38L32 30M56 38L48 30', '#C9996B', 5.5) +
    dot(40, 22, 2.6, '#7A5538'),
};

export const PEAKS: Artwork = {
  width: 80,
  height: 52,
  body:
    shape('M34 50L56 16L80 50z', '#A5B8CE') +
    shape('M0 50L30 3L62 50z', '#8FA6C0') +
    shape('M30 3L41 19L35 17L30 22L25 17L20 19zM56 16L63 26L56 24L50 26z', '#fff'),
};

export const WATERFALL: Artwork = {
  width: 80,
  height: 60,
  body:
    shape('M0 58Q4 22 16 12Q24 2 40 4T66 14Q76 28 80 58z', '#3A4A7E') +
    shape('M29 5Q40 2 51 6Q55 30 54 58H26Q25 30 29 5z', '#A9D4F7') +
    line('M34 12V30M41 20V46M47 10V24M33 38V48M48 33V48', '#EAF6FF', 1.8) +
    [24, 32, 40, 48, 56].map((x, index) => dot(x, 55, index % 2 ? 5 : 4, '#EAF6FF')).join(''),
};

const TADPOLE =
  line('M4 0Q9-4 13 0T21 0', '#4F7F8F', 2.2) + dot(0, 0, 5, '#4F7F8F') + dot(-2, -1.5, 1.3, '#fff');

export const TADPOLES: Artwork = {
  width: 60,
  height: 26,
  body: at(7, 8, 1, TADPOLE) + at(35, 6, 0.7, TADPOLE) + at(28, 20, 0.85, TADPOLE),
};

const TUFT = line('M0 0Q-1-9-6-14M3 0V-19M6 0Q7-8 12-12', '#5FAE69', 2.2);

export const RUSHES: Artwork = {
  width: 60,
  height: 26,
  body: at(12, 23, 1.1, TUFT) + at(38, 19, 0.8, TUFT),
};

const STONE =
  shape('M-13 4Q-13-8 0-8T13 4Q0 9-13 4z', '#9AA5B1') + line('M-7-2Q-4-5 1-5', '#C7CFD8', 2);

export const STONES: Artwork = {
  width: 60,
  height: 26,
  body: at(15, 16, 1.1, STONE) + at(45, 10, 0.8, STONE),
};

export const LOG: Artwork = {
  width: 60,
  height: 26,
  body:
    line('M9 17L50 15', '#96643F', 13) +
    line('M33 11L38 3', '#96643F', 4) +
    line('M20 15H32M36 18H46', '#7A4E2F', 1.5) +
    dot(9, 17, 6.5, '#E2B98A') +
    dot(9, 17, 2.5, '#C39363'),
};

const FIREFLY = dot(0, 0, 7, 'rgba(255,240,150,0.25)') + dot(0, 0, 2.6, '#FFF096');

export const FIREFLIES: Artwork = {
  width: 60,
  height: 26,
  body: at(9, 16, 1, FIREFLY) + at(32, 7, 0.8, FIREFLY) + at(50, 19, 0.7, FIREFLY),
};
