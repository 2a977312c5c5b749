import { memo } from 'react';
import type { Op, Operation } from '@/core';
import { hues, type Hue } from '../tokens';
import { line } from './artwork';
import { Drawing } from './Drawing';
import { Picture } from './Picture';

export const OPERATION_HUES: Record<Operation, Hue> = {
  add: 'blue',
  sub: 'orange',
  mul: 'purple',
  div: 'pink',
  mixed: 'gold',
};

const BAR = 'M5 16h22';
const THICKNESS = 6;

const SHAPES: Record<Op, (color: string) => string> = {
  add: (color) => line(`${BAR}M16 5v22`, color, THICKNESS),
  sub: (color) => line(BAR, color, THICKNESS),
  mul: (color) => line('M7.5 7.5l17 17M24.5 7.5l-17 17', color, THICKNESS),
  div: (color) =>
    line(BAR, color, THICKNESS) +
    `<g fill="${color}"><circle cx="16" cy="6" r="3.4"/><circle cx="16" cy="26" r="3.4"/></g>`,
};

interface Props {
  operation: Operation;
  size: number;
}

export const OperationSign = memo(function OperationSign({ operation, size }: Props) {
  if (operation === 'mixed') return <Picture name="dice" size={size} />;
  const body = SHAPES[operation](hues[OPERATION_HUES[operation]].edge);
  return <Drawing artwork={{ body }} width={size} />;
});
