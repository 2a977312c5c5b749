import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { isKnownTopic, shownOperation } from '@/core';
import { startTask, useStart } from '@/features/practice';
import type { Player } from '@/services/players';
import { useOnline } from '@/services/server';
import {
  Button,
  Captioned,
  Card,
  EmptyState,
  FrogOnShore,
  InfoCard,
  OperationWell,
  PillButton,
  Row,
  Section,
  Tag,
  Tiles,
  Txt,
  UpdateNeeded,
  useInViewFirst,
  useNow,
  useViewport,
} from '@/ui';
import { aboutTask, dueText, StandingTag } from './labels';
import { OlderTasks } from './OlderTasks';
import { t } from './strings';
import type { PupilTask } from './usePupilTasks';

interface Props {
  player: Player;
  tasks: PupilTask[];
  onStarted: () => void;
}

const CARD_HEIGHT = 180;
/** The player's bar, the heading and the tabs. */
const AROUND_CARDS = 200;

export function TasksTab({ player, tasks, onStarted }: Props): ReactNode {
  const { twoColumns } = useViewport();
  const drawn = useInViewFirst(tasks, CARD_HEIGHT, {
    columns: twoColumns ? 2 : 1,
    taken: AROUND_CARDS,
  });
  const now = useNow(60_000);
  const online = useOnline();
  const { start, question } = useStart(player, onStarted);

  return (
    <>
      {!online && <InfoCard icon="cloud-offline" text={t('offline')} />}
      {tasks.length === 0 ? (
        <EmptyState mood="asleep" title={t('none')} detail={t('noneDetail')} />
      ) : (
        <Section large title={t('title')}>
          <Tiles columns={twoColumns && tasks.length > 1 ? 2 : 1}>
            {drawn.map((task, index) => (
              <TaskCard
                key={task.id}
                task={task}
                due={dueText(task.dueDate, now)}
                first={index === 0}
                onStart={() =>
                  start(() => startTask(player.id, task), task.begun ? task.id : undefined)
                }
              />
            ))}
          </Tiles>
        </Section>
      )}
      {online && <OlderTasks player={player} />}
      {tasks.length > 0 && <FrogOnShore outfit={player.profile.outfitId} />}
      {question}
    </>
  );
}

interface CardProps {
  task: PupilTask;
  due: string;
  first: boolean;
  onStart: () => void;
}

function TaskCard({ task, due, first, onStart }: CardProps): ReactNode {
  const { title, state, begun, changed } = task;
  const { hugeText } = useViewport();
  const open = state === 'assigned' || state === 'missed';
  const action = begun ? 'carryOn' : open ? 'start' : 'again';
  const play = {
    label: t(`${action}.label`),
    spoken: t(`${action}.spoken`, { title }),
    onPress: onStart,
  };
  return (
    <Card testID="task" style={styles.card}>
      <Captioned
        gap="xs"
        picture={<OperationWell operation={shownOperation(task)} size={hugeText ? 44 : 68} />}
        title={<Txt look="name">{title}</Txt>}
      >
        <Txt look="small" soft>
          {aboutTask(task)}
        </Txt>
        <Row wrap gap="xs">
          {state === 'assigned' ? (
            <Tag hue={first ? 'gold' : 'blue'} icon="calendar" label={due} />
          ) : (
            <StandingTag {...task} />
          )}
          {state === 'missed' && (
            <Txt look="small" soft>
              {due}
            </Txt>
          )}
        </Row>
      </Captioned>
      {changed && (
        <Txt look="small" soft>
          {t('changed')}
        </Txt>
      )}
      {open && !isKnownTopic(task) && <UpdateNeeded />}
      {open && isKnownTopic(task) && (
        <Button hue={first ? 'green' : 'sand'} icon="play" {...play} />
      )}
      {!open && isKnownTopic(task) && <PillButton icon={begun ? 'play' : 'refresh'} {...play} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, justifyContent: 'space-between' } });
