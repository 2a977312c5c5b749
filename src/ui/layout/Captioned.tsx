import type { ReactNode } from 'react';
import { Column, Row, type StackProps } from './stacks';
import { useViewport } from './useViewport';

interface Props extends StackProps {
  picture: ReactNode;
  title: ReactNode;
  /** A figure or a control at the end of the row. */
  end?: ReactNode;
}

/** A picture beside a title and its details. Where text is huge, the details get the whole width. */
export function Captioned({
  picture,
  title,
  end,
  gap = 'none',
  children,
  ...stack
}: Props): ReactNode {
  const { hugeText } = useViewport();
  const line = (
    <>
      {picture}
      <Column grow gap={gap}>
        {title}
        {!hugeText && children}
      </Column>
      {end}
    </>
  );
  return hugeText ? (
    <Column gap="xs" {...stack}>
      <Row>{line}</Row>
      {children}
    </Column>
  ) : (
    <Row gap="gap" {...stack}>
      {line}
    </Row>
  );
}
