import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { siblingWarning } from '@/features/profiles';
import { addToFamily } from '@/services/accounts';
import type { Player } from '@/services/players';
import type { Pupil } from '@/services/server';
import { Card, InfoCard, PillButton, Problem, Row, Txt, useAction } from '@/ui';
import { NamePlate } from './child/NamePlate';
import { joinerOf, type Joiner } from './joiner';
import { t } from './strings';

interface Props {
  player: Player;
  family: Pupil[];
  onJoinClass: (who: Joiner) => void;
}

/** A profile on this device that has no parent yet. */
export function ParentlessCard({ player, family, onJoinClass }: Props): ReactNode {
  const adopting = useAction();
  const { nickname: name, enrolment } = player.profile;
  const warning = siblingWarning(name, family);
  return (
    <Card style={styles.card}>
      <NamePlate {...player.profile}>
        <Txt look="small" soft>
          {t(enrolment?.classId ? 'parentless.inClass' : 'parentless.detail', { name })}
        </Txt>
      </NamePlate>
      {warning && <InfoCard hue="gold" icon="alert-circle" text={warning} />}
      <Problem
        text={adopting.failure === 'hasGuardian' ? t('link.secondParent') : adopting.problem}
      />
      <Row wrap>
        <PillButton
          hue="gold"
          icon="person-add"
          label={t('parentless.adopt')}
          spoken={t('parentless.adoptName', { name })}
          busy={adopting.busy}
          onPress={() => adopting.run(() => addToFamily(player))}
        />
        {!enrolment?.classId && (
          <PillButton
            icon="school"
            label={t('join.title')}
            spoken={t('joinWith', { name })}
            onPress={() => onJoinClass(joinerOf(player))}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, justifyContent: 'space-between' } });
