import type { ReactNode } from 'react';
import { chooseRole, signOutAdult } from '@/services/accounts';
import {
  Column,
  MenuRow,
  Loading,
  EmptyState,
  PictureWell,
  Problem,
  Screen,
  TitleBar,
  useAction,
  useSystemBack,
} from '@/ui';
import { t } from './strings';

const ROLES = [
  { role: 'teacher', picture: 'school', hue: 'blue' },
  { role: 'parent', picture: 'house', hue: 'orange' },
] as const;

export function RoleChoice(): ReactNode {
  const action = useAction();
  const back = (): void => action.run(signOutAdult);
  useSystemBack(back);

  return (
    <Screen column header={<TitleBar title={t('role.welcome')} onBack={back} />}>
      {action.busy ? (
        <Loading />
      ) : (
        <Column>
          <EmptyState mood="waving" title={t('role.title')} />
          <Problem text={action.problem} />
          {ROLES.map(({ role, picture, hue }) => (
            <MenuRow
              key={role}
              lead={<PictureWell name={picture} hue={hue} size={72} />}
              label={t(`role.${role}`)}
              detail={t(`role.${role}Detail`)}
              onPress={() => action.run(() => chooseRole(role))}
            />
          ))}
        </Column>
      )}
    </Screen>
  );
}
