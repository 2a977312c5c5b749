import type { ReactNode } from 'react';
import { shownOperation, type GameFormat, type Topic } from '@/core';
import { OperationWell, PictureWell } from '@/ui';

interface Props {
  game: Topic & { format: GameFormat };
  size: number;
}

/** The picture that stands for a game. */
export function GameWell({ game, size }: Props): ReactNode {
  if (game.format === 'hop') return <PictureWell name="lily" hue="pink" size={size} />;
  if (game.format === 'review') return <PictureWell name="puzzle" hue="blue" size={size} />;
  return <OperationWell operation={shownOperation(game)} size={size} />;
}
