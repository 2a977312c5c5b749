import abacus from '@iconify-icons/fluent-emoji-flat/abacus';
import backpack from '@iconify-icons/fluent-emoji-flat/backpack';
import chart from '@iconify-icons/fluent-emoji-flat/bar-chart';
import books from '@iconify-icons/fluent-emoji-flat/books';
import target from '@iconify-icons/fluent-emoji-flat/bullseye';
import flag from '@iconify-icons/fluent-emoji-flat/chequered-flag';
import clipboard from '@iconify-icons/fluent-emoji-flat/clipboard';
import comet from '@iconify-icons/fluent-emoji-flat/comet';
import compass from '@iconify-icons/fluent-emoji-flat/compass';
import crown from '@iconify-icons/fluent-emoji-flat/crown';
import tree from '@iconify-icons/fluent-emoji-flat/deciduous-tree';
import droplet from '@iconify-icons/fluent-emoji-flat/droplet';
import eyes from '@iconify-icons/fluent-emoji-flat/eyes';
import fire from '@iconify-icons/fluent-emoji-flat/fire';
import dice from '@iconify-icons/fluent-emoji-flat/game-die';
import gem from '@iconify-icons/fluent-emoji-flat/gem-stone';
import star from '@iconify-icons/fluent-emoji-flat/glowing-star';
import hatchling from '@iconify-icons/fluent-emoji-flat/hatching-chick';
import bolt from '@iconify-icons/fluent-emoji-flat/high-voltage';
import house from '@iconify-icons/fluent-emoji-flat/house';
import hundred from '@iconify-icons/fluent-emoji-flat/hundred-points';
import key from '@iconify-icons/fluent-emoji-flat/key';
import bulb from '@iconify-icons/fluent-emoji-flat/light-bulb';
import lock from '@iconify-icons/fluent-emoji-flat/locked';
import printer from '@iconify-icons/fluent-emoji-flat/printer';
import puzzle from '@iconify-icons/fluent-emoji-flat/puzzle-piece';
import rocket from '@iconify-icons/fluent-emoji-flat/rocket';
import school from '@iconify-icons/fluent-emoji-flat/school';
import seedling from '@iconify-icons/fluent-emoji-flat/seedling';
import mountain from '@iconify-icons/fluent-emoji-flat/snow-capped-mountain';
import speaker from '@iconify-icons/fluent-emoji-flat/speaker-high-volume';
import speaking from '@iconify-icons/fluent-emoji-flat/parrot';
import calendar from '@iconify-icons/fluent-emoji-flat/spiral-calendar';
import medal from '@iconify-icons/fluent-emoji-flat/sports-medal';
import plainStar from '@iconify-icons/fluent-emoji-flat/star';
import stopwatch from '@iconify-icons/fluent-emoji-flat/stopwatch';
import trophy from '@iconify-icons/fluent-emoji-flat/trophy';
import vibration from '@iconify-icons/fluent-emoji-flat/vibration-mode';
import volcano from '@iconify-icons/fluent-emoji-flat/volcano';
import { LILY } from './pondArtwork';

export const PICTURES = {
  abacus,
  backpack,
  bolt,
  books,
  bulb,
  calendar,
  chart,
  clipboard,
  comet,
  compass,
  crown,
  dice,
  droplet,
  eyes,
  fire,
  flag,
  gem,
  hatchling,
  house,
  hundred,
  key,
  lily: LILY,
  lock,
  medal,
  mountain,
  plainStar,
  printer,
  puzzle,
  rocket,
  school,
  seedling,
  speaker,
  speaking,
  star,
  stopwatch,
  target,
  tree,
  trophy,
  vibration,
  volcano,
};

export type PictureName = keyof typeof PICTURES;
