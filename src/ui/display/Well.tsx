import type { ReactNode } from 'react';
import type { Operation } from '@/core';
import { OPERATION_HUES, OperationSign, Picture, type PictureName } from '../art';
import { Column } from '../layout/stacks';
import { hues, type Hue } from '../tokens';

interface Props {
  hue: Hue;
  size: number;
}

/** The tinted square that a picture sits in. */
export function Well({ hue, size, children }: Props & { children: ReactNode }): ReactNode {
  return (
    <Column
      center
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor: hues[hue].tint,
      }}
    >
      {children}
    </Column>
  );
}

export function OperationWell({
  operation,
  size,
}: {
  operation: Operation;
  size: number;
}): ReactNode {
  return (
    <Well hue={OPERATION_HUES[operation]} size={size}>
      <OperationSign operation={operation} size={size * 0.6} />
    </Well>
  );
}

export function PictureWell({ name, ...well }: Props & { name: PictureName }): ReactNode {
  return (
    <Well {...well}>
      <Picture name={name} size={well.size * 0.62} />
    </Well>
  );
}
