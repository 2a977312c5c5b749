import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAdultLive } from '@/services/accounts';
import {
  Card,
  Column,
  FrogOnPad,
  Screen,
  Shore,
  space,
  TitleBar,
  Txt,
  useNow,
  useViewport,
  Waiting,
} from '@/ui';
import { workingCode } from './joinCode';
import { t } from './strings';

/** The class code, as large as the screen allows, for the whiteboard. */
export function BoardScreen({
  classId,
  onBack,
}: {
  classId: string;
  onBack: () => void;
}): ReactNode {
  const { width, height, tablet, low } = useViewport();
  const live = useAdultLive(classId, (server) => server.watchClass(classId));
  const now = useNow(60_000);
  const code = live.value && workingCode(live.value, now);

  return (
    <Screen
      fixed
      backdrop={<Shore height="28%" />}
      header={
        <TitleBar
          title={live.value?.name ?? t('detail.title')}
          subtitle={t('code.title')}
          onBack={onBack}
        />
      }
    >
      {live.value ? (
        <Column grow center gap="md" style={styles.board}>
          <Txt look={tablet ? 'hero' : low ? 'heading' : 'title'} center>
            {t(code ? 'code.board' : 'code.ended')}
          </Txt>
          <Card
            accessible
            role="img"
            aria-label={code?.spoken ?? t('code.none')}
            style={[styles.card, low && styles.slim]}
          >
            <Txt
              look="giant"
              center
              numberOfLines={1}
              zoom={Math.min((width - 40) / 440, height / 280, 2.4)}
            >
              {code?.text ?? t('code.none')}
            </Txt>
          </Card>
          {!low && <FrogOnPad mood="waving" size={height * 0.26} />}
        </Column>
      ) : (
        <Waiting on={[live]} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  board: { justifyContent: 'space-evenly' },
  card: { alignSelf: 'stretch', paddingHorizontal: 0, paddingVertical: 28 },
  slim: { paddingVertical: space.gap },
});
