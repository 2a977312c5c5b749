import createIconSet from '@expo/vector-icons/createIconSet';
import glyphs from '../../../assets/fonts/icons.json';

/** Ionicons, cut down to the glyphs listed in dev/art/iconFont.mjs. */
export const Glyph = createIconSet(
  glyphs,
  'tallyhop-icons',
  require('../../../assets/fonts/icons.ttf'),
);
