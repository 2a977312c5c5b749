import type { ReactNode } from 'react';
import type { Identity } from '@/services/players';
import { Avatar, Captioned, Txt, useViewport } from '@/ui';

interface Props extends Identity {
  action?: ReactNode;
  children: ReactNode;
}

/** The top of a child's card. */
export function NamePlate({ nickname, avatarId, action, children }: Props): ReactNode {
  const { tight } = useViewport();
  const long = tight && nickname.length > 8;
  return (
    <Captioned
      picture={<Avatar id={avatarId} size={56} />}
      title={
        <Txt
          role="heading"
          aria-level={2}
          look={long ? 'strong' : 'name'}
          maxFontSizeMultiplier={1.45}
        >
          {nickname}
        </Txt>
      }
      end={action}
    >
      {children}
    </Captioned>
  );
}
