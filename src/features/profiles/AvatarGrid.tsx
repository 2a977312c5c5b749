import { memo, type ReactNode } from 'react';
import { AVATAR_IDS, type AvatarId } from '@/core';
import { Avatar, Choice, space, Tiles, useViewport } from '@/ui';
import { t } from './strings';

interface Props {
  columns: number;
  chosen: AvatarId;
  onChoose: (id: AvatarId) => void;
}

export const AvatarGrid = memo(function AvatarGrid({
  columns,
  chosen,
  onChoose,
}: Props): ReactNode {
  const { width, tight } = useViewport();
  return (
    <Tiles columns={columns} gap="sm" role="radiogroup" aria-label={t('form.avatar')}>
      {AVATAR_IDS.map((id) => (
        <Choice
          key={id}
          label={t(`avatars.${id}`)}
          chosen={id === chosen}
          onChoose={() => onChoose(id)}
          style={{ paddingVertical: space.xs }}
        >
          <Avatar id={id} size={tight || width < 380 ? 50 : 62} />
        </Choice>
      ))}
    </Tiles>
  );
});
