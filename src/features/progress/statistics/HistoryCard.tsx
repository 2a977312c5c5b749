import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { mergeHistory, type GameSource, type History } from '@/services/players';
import { useOnline, type HistoryLine, type PupilRecords } from '@/services/server';
import {
  Captioned,
  Card,
  Loading,
  PillButton,
  Section,
  size,
  space,
  Tappable,
  Txt,
  useToday,
  useViewport,
  words,
} from '@/ui';
import { t } from '../strings';
import { AnswersDialog } from './AnswersDialog';
import { aboutGame, gameHeading, gameScore } from './gameText';
import { GameWell } from './GameWell';

export interface HistoryProps {
  /** A new array reads the history afresh. */
  sources: GameSource[];
  /** Where to read the answers of a game that is not on this device. */
  records?: () => Promise<PupilRecords>;
}

const PAGE = 15;

export function HistoryCard({ sources, records }: HistoryProps): ReactNode {
  const [wanted, setWanted] = useState({ count: PAGE });
  const [{ lines, failure, loading }, setHistory] = useState<History>({
    lines: [],
    failure: null,
    loading: true,
  });
  const today = useToday();
  const [opened, setOpened] = useState<HistoryLine | null>(null);
  const online = useOnline();

  useEffect(() => {
    let current = true;
    // One more than is shown, to know whether there are more.
    void mergeHistory(sources, wanted.count + 1, (history) => current && setHistory(history));
    return () => void (current = false);
  }, [sources, wanted, online]);

  return (
    <Card>
      <Section title={t('history.title')}>
        {lines.slice(0, wanted.count).map((line) => (
          <HistoryRow key={line.id} line={line} onPress={() => setOpened(line)} />
        ))}
      </Section>
      {loading && lines.length === 0 && <Loading bare />}
      {failure && (
        <Txt look="small" soft center>
          {t(failure === 'offline' ? 'history.offline' : 'history.failed')}
        </Txt>
      )}
      {failure && online && (
        <PillButton
          icon="refresh"
          label={words('retry')}
          onPress={() => setWanted({ ...wanted })}
        />
      )}
      {lines.length > wanted.count && (
        <PillButton
          label={t('history.more')}
          onPress={() => setWanted({ count: wanted.count + PAGE })}
        />
      )}
      {opened && (
        <AnswersDialog
          line={opened}
          about={aboutGame(opened, today)}
          records={records}
          onClose={() => setOpened(null)}
        />
      )}
    </Card>
  );
}

function HistoryRow({ line, onPress }: { line: HistoryLine; onPress: () => void }): ReactNode {
  const [topic, about] = [gameHeading(line), aboutGame(line, useToday())];
  const { hugeText } = useViewport();
  const score = gameScore(line);
  const marks = (
    <Txt look="name">
      {score.part}/{score.whole}
    </Txt>
  );
  return (
    <Tappable
      testID="history-row"
      aria-label={`${topic}, ${about}, ${words('outOf', score)}`}
      onPress={onPress}
      style={styles.row}
    >
      <Captioned
        grow
        picture={<GameWell game={line} size={44} />}
        title={<Txt look="strong">{topic}</Txt>}
        end={!hugeText && marks}
      >
        <Txt look="small" soft>
          {about}
        </Txt>
        {hugeText && marks}
      </Captioned>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.gap, minHeight: size.touch },
});
