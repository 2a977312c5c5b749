import type { Level } from '@/core';
import type { Hue } from '../tokens';
import type { Artwork } from './artwork';
import { WATER_LILY } from './pondArtwork';
import * as art from './sceneryArtwork';

interface StretchLook {
  /** From top to bottom. */
  sky: [string, string];
  water: [string, string];
  /** The far hills, then the near bank. */
  hills: [string, string];
  /** The accent of a card or a well that stands for the stretch. */
  hue: Hue;
  night?: true;
  overhead: Artwork;
  behindHills: Artwork;
  onBank: Artwork;
  afloat: Artwork;
}

/** The path runs through one day, from morning in the shallows to night at the falls. */
export const STRETCH_LOOKS: Record<Level, StretchLook> = {
  1: {
    sky: ['#BEE5FA', '#FAF4DC'],
    water: ['#ABDFF4', '#7CC5EA'],
    hills: ['#CDE9BF', '#9ED6A0'],
    hue: 'green',
    overhead: art.CLOUD,
    behindHills: art.sun('#FFD966'),
    onBank: art.APPLE_TREES,
    afloat: art.TADPOLES,
  },
  2: {
    sky: ['#FFDF94', '#FFF8E0'],
    water: ['#AEE5DF', '#74C8C8'],
    hills: ['#E6E7A6', '#B9D888'],
    hue: 'gold',
    overhead: art.CLOUD,
    behindHills: art.sun('#FFBE55'),
    onBank: art.WINDMILL,
    afloat: art.RUSHES,
  },
  3: {
    sky: ['#86CEF7', '#E2F8F6'],
    water: ['#9BDDF0', '#5DB9E3'],
    hills: ['#BCE6CF', '#8AD0A4'],
    hue: 'blue',
    overhead: art.CLOUD,
    behindHills: art.RAINBOW,
    onBank: art.PEAKS,
    afloat: art.STONES,
  },
  4: {
    sky: ['#CBBDF6', '#FDDCC6'],
    water: ['#B5D4F5', '#93B2EC'],
    hills: ['#CDE9BF', '#9ED6A0'],
    hue: 'purple',
    overhead: art.CLOUD,
    behindHills: art.sun('#FFD966'),
    onBank: art.BLOSSOM_TREES,
    afloat: WATER_LILY,
  },
  5: {
    sky: ['#F7A394', '#FFE3A3'],
    water: ['#A9D6DE', '#6FAECB'],
    hills: ['#D9C98C', '#93BE82'],
    hue: 'orange',
    overhead: art.CLOUD,
    behindHills: art.sun('#FF9A5C'),
    onBank: art.PINES,
    afloat: art.LOG,
  },
  6: {
    sky: ['#1E2456', '#6661AE'],
    water: ['#6486CB', '#35468F'],
    hills: ['#4A5A96', '#3C7078'],
    hue: 'pink',
    night: true,
    overhead: art.STARS,
    behindHills: art.MOON,
    onBank: art.WATERFALL,
    afloat: art.FIREFLIES,
  },
};
