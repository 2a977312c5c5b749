import bear from '@iconify-icons/fluent-emoji-flat/bear';
import butterfly from '@iconify-icons/fluent-emoji-flat/butterfly';
import cat from '@iconify-icons/fluent-emoji-flat/cat-face';
import dog from '@iconify-icons/fluent-emoji-flat/dog-face';
import dragon from '@iconify-icons/fluent-emoji-flat/dragon-face';
import fox from '@iconify-icons/fluent-emoji-flat/fox';
import chick from '@iconify-icons/fluent-emoji-flat/front-facing-baby-chick';
import hamster from '@iconify-icons/fluent-emoji-flat/hamster';
import koala from '@iconify-icons/fluent-emoji-flat/koala';
import ladybird from '@iconify-icons/fluent-emoji-flat/lady-beetle';
import lion from '@iconify-icons/fluent-emoji-flat/lion';
import monkey from '@iconify-icons/fluent-emoji-flat/monkey-face';
import octopus from '@iconify-icons/fluent-emoji-flat/octopus';
import owl from '@iconify-icons/fluent-emoji-flat/owl';
import panda from '@iconify-icons/fluent-emoji-flat/panda';
import penguin from '@iconify-icons/fluent-emoji-flat/penguin';
import pig from '@iconify-icons/fluent-emoji-flat/pig-face';
import rabbit from '@iconify-icons/fluent-emoji-flat/rabbit-face';
import robot from '@iconify-icons/fluent-emoji-flat/robot';
import dinosaur from '@iconify-icons/fluent-emoji-flat/sauropod';
import whale from '@iconify-icons/fluent-emoji-flat/spouting-whale';
import tiger from '@iconify-icons/fluent-emoji-flat/tiger-face';
import turtle from '@iconify-icons/fluent-emoji-flat/turtle';
import unicorn from '@iconify-icons/fluent-emoji-flat/unicorn';
import { memo } from 'react';
import type { AvatarId } from '@/core';
import { hues, type Hue } from '../tokens';
import type { Artwork } from './artwork';
import { Medallion } from './Medallion';

export const AVATARS: Record<AvatarId, [Artwork, Hue]> = {
  fox: [fox, 'orange'],
  panda: [panda, 'blue'],
  unicorn: [unicorn, 'pink'],
  koala: [koala, 'purple'],
  lion: [lion, 'gold'],
  owl: [owl, 'green'],
  penguin: [penguin, 'blue'],
  octopus: [octopus, 'pink'],
  turtle: [turtle, 'green'],
  tiger: [tiger, 'coral'],
  rabbit: [rabbit, 'purple'],
  cat: [cat, 'blue'],
  dog: [dog, 'orange'],
  monkey: [monkey, 'gold'],
  bear: [bear, 'coral'],
  pig: [pig, 'green'],
  hamster: [hamster, 'purple'],
  chick: [chick, 'green'],
  whale: [whale, 'blue'],
  butterfly: [butterfly, 'gold'],
  ladybird: [ladybird, 'green'],
  dinosaur: [dinosaur, 'orange'],
  dragon: [dragon, 'coral'],
  robot: [robot, 'purple'],
};

export const Avatar = memo(function Avatar({ id, size }: { id: AvatarId; size: number }) {
  const [artwork, hue] = AVATARS[id];
  return <Medallion artwork={artwork} tint={hues[hue].tint} size={size} />;
});
