import type { ReactNode } from 'react';
import { chooseRole, signOutAdult } from '@/services/accounts';
import {
  EmptyState,
  Loading,
  MenuRow,
  PictureWell,
  Problem,
  Screen,
  Shore,
  Tiles,
  TitleBar,
  useAction,
  useSystemBack,
  useViewport,
} from '@/ui';
import { t } from './strings';

const ROLES = [
  { role: 'teacher', picture: 'school', hue: 'blue' },
  { role: 'parent', picture: 'house', hue: 'orange' },
] as const;

export function RoleChoice(): ReactNode {
  const { height, low, tablet, tight, twoColumns } = useViewport();
  const action = useAction();
  const back = (): void => action.run(signOutAdult);
  useSystemBack(back);

  return (
    <Screen
      column={!low}
      backdrop={!low && <Shore height="40%" />}
      header={<TitleBar title={t('role.welcome')} onBack={back} />}
    >
      {action.busy ? (
        <Loading />
      ) : (
        <>
          <EmptyState mood="waving" title={t('role.title')} />
          <Problem text={action.problem} />
          <Tiles
            columns={low && twoColumns ? ROLES.length : 1}
            style={tablet && { marginBottom: height / 10 }}
          >
            {ROLES.map(({ role, picture, hue }) => (
              <MenuRow
                key={role}
                lead={<PictureWell name={picture} hue={hue} size={tight ? 44 : 72} />}
                label={t(`role.${role}`)}
                detail={t(`role.${role}Detail`)}
                onPress={() => action.run(() => chooseRole(role))}
              />
            ))}
          </Tiles>
        </>
      )}
    </Screen>
  );
}
