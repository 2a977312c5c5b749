/** The frog's hats and glasses, and the stars that open each. The last stretch alone opens seven. */
export const FROG_OUTFITS = [
  { id: 'party', stars: 1 },
  { id: 'cap', stars: 3 },
  { id: 'shades', stars: 6 },
  { id: 'sunhat', stars: 9 },
  { id: 'specs', stars: 12 },
  { id: 'bow', stars: 15 },
  { id: 'tophat', stars: 18 },
  { id: 'goggles', stars: 24 },
  { id: 'wizard', stars: 32 },
  { id: 'pirate', stars: 42 },
  { id: 'graduate', stars: 60 },
  { id: 'crown', stars: 90 },
] as const;

export type FrogOutfitId = (typeof FROG_OUTFITS)[number]['id'];

export const OUTFIT_IDS = FROG_OUTFITS.map(({ id }) => id);
