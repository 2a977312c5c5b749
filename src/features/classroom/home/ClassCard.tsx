import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { shownOperation } from '@/core';
import { dueText } from '@/features/tasks';
import type { SchoolClass } from '@/services/server';
import {
  Captioned,
  Column,
  Icon,
  Meter,
  OPERATION_HUES,
  OperationWell,
  PictureWell,
  PondScene,
  Row,
  space,
  surfaces,
  Tag,
  Tappable,
  Tiles,
  Txt,
  useNow,
  words,
  type Hue,
} from '@/ui';
import { ClassPond } from '../ClassPond';
import { workingCode } from '../joinCode';
import { t as classText } from '../strings';
import { t } from './strings';
import { useClassDay, type ClassDay } from './useClassDay';

interface Props {
  schoolClass: SchoolClass;
  hue: Hue;
  /** It has a tablet's whole width. */
  broad: boolean;
  onPress: () => void;
}

const WELL = 44;

/** A class's day at a glance. */
export function ClassCard({ schoolClass, hue, broad, onPress }: Props): ReactNode {
  const now = useNow(60_000);
  const { value: day, failure } = useClassDay(schoolClass.id, now);
  const size = day && classText('pupils', { count: day.pupils.length });
  const waiting = day && day.requests > 0 && t('requests', { count: day.requests });
  const spoken = [
    schoolClass.name,
    day?.pupils.length
      ? t('playedSpoken', { part: day.played.length, whole: day.pupils.length })
      : size,
    day?.task && day.tally?.whole && `${day.task.title}: ${t('done', day.tally)}`,
    waiting,
  ];

  return (
    <Tappable
      testID="class-card"
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[surfaces.card, styles.card]}
    >
      <Row>
        <PictureWell name="school" hue={hue} size={WELL} />
        <Column grow gap="none" style={styles.name}>
          <Txt look="name">{schoolClass.name}</Txt>
          <Row wrap style={styles.tags}>
            <Txt look="small" soft>
              {size}
            </Txt>
            <Tag hue="sand" label={workingCode(schoolClass, now)?.text ?? t('noCode')} />
            {waiting && <Tag hue="gold" icon="link" label={waiting} />}
          </Row>
        </Column>
        <Icon name="chevron-forward" size={20} />
      </Row>
      <Column style={styles.day}>
        {!day && (
          <Column center style={styles.waiting}>
            <Txt look="small" soft center>
              {failure ? t('notLoaded') : `${words('loading')}…`}
            </Txt>
          </Column>
        )}
        {day?.pupils.length === 0 && (
          <>
            <PondScene mood="waving" frogSize={broad ? 180 : 80} style={styles.scene} />
            <Txt look="small" soft center>
              {t('noPupils')}
            </Txt>
          </>
        )}
        {day && day.pupils.length > 0 && (
          <>
            <ClassPond pupils={day.pupils} seated={day.played} />
            <Tiles columns={broad ? 2 : 1} gap={broad ? 'lg' : 'gap'}>
              <Played day={day} />
              <NextTask day={day} now={now} />
            </Tiles>
          </>
        )}
      </Column>
    </Tappable>
  );
}

interface LineProps {
  lead: ReactNode;
  title: string;
  aside?: string;
  children: ReactNode;
}

function Line({ lead, title, aside, children }: LineProps): ReactNode {
  return (
    <Captioned
      gap="xs"
      picture={lead}
      title={
        <Row wrap style={styles.heading}>
          <Txt look="strong" maxFontSizeMultiplier={1.7}>
            {title}
          </Txt>
          <Txt look="small" soft>
            {aside}
          </Txt>
        </Row>
      }
    >
      {children}
    </Captioned>
  );
}

function Played({ day }: { day: ClassDay }): ReactNode {
  const [part, whole] = [day.played.length, day.pupils.length];
  return (
    <Line
      lead={<PictureWell name="lily" hue="green" size={WELL} />}
      title={t('played')}
      aside={words('outOf', { part, whole })}
    >
      <Meter hue="green" label={t('played')} value={part} most={whole} />
    </Line>
  );
}

function NextTask({ day: { task, tally }, now }: { day: ClassDay; now: number }): ReactNode {
  if (!task) {
    return (
      <Line lead={<PictureWell name="clipboard" hue="sand" size={WELL} />} title={t('noTask')}>
        <Txt look="fine" soft>
          {t('noTaskDetail')}
        </Txt>
      </Line>
    );
  }
  const operation = shownOperation(task);
  const due = dueText(task.dueDate, now);
  return (
    <Line
      lead={<OperationWell operation={operation} size={WELL} />}
      title={task.title}
      aside={tally?.whole ? `${due} · ${t('done', tally)}` : due}
    >
      <Meter
        hue={OPERATION_HUES[operation]}
        label={task.title}
        value={tally?.part ?? 0}
        most={tally?.whole ?? 0}
      />
    </Line>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: space.gap },
  name: { marginLeft: space.xs },
  tags: { rowGap: space.xs },
  // A browser drops a click if what was pressed is replaced before the release, so the card takes it.
  day: { flexGrow: 1, pointerEvents: 'none' },
  // As tall as what it stands for, so that the next card does not move under a finger.
  waiting: { flexGrow: 1, minHeight: 228 },
  scene: { flexGrow: 1, minHeight: 110 },
  heading: { justifyContent: 'space-between', rowGap: 0 },
});
