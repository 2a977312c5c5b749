import type { ReactNode } from 'react';
import type { Identity } from '@/services/players';
import { Avatar, Column, Row, Txt } from '@/ui';

interface Props extends Identity {
  action?: ReactNode;
  children: ReactNode;
}

/** The top of a child's card. */
export function NamePlate({ nickname, avatarId, action, children }: Props): ReactNode {
  return (
    <Row gap="gap">
      <Avatar id={avatarId} size={56} />
      <Column grow gap="none">
        <Txt role="heading" aria-level={2} look="name">
          {nickname}
        </Txt>
        {children}
      </Column>
      {action}
    </Row>
  );
}
