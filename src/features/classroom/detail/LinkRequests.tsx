import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAction } from '@/features/account';
import { callAsAdult, useAdultLive } from '@/services/backend';
import type { LinkRequest } from '@/services/firebase';
import { Card, Icon, PillButton, Problem, Row, Txt } from '@/ui';
import { t } from '../strings';

/** Parents who are waiting for the teacher's approval to follow a pupil. */
export function LinkRequests({ classId }: { classId: string }): ReactNode {
  const requests = useAdultLive(classId, (server) => server.watchPendingRequests(classId)).value;
  return requests?.map((request) => <PendingRequest key={request.id} request={request} />);
}

function PendingRequest({ request }: { request: LinkRequest }): ReactNode {
  const [approving, declining] = [useAction(), useAction()];
  const answer = (approve: boolean) => (): Promise<null> =>
    callAsAdult('answerLink', { linkId: request.id, approve });
  return (
    <Card hue="gold">
      <Row wrap>
        <Row gap="gap" style={styles.words}>
          <Icon name="link" size={24} />
          <Txt look="strong" grow>
            {t('request.text', {
              parent: request.parentName || t('request.someone'),
              name: request.nickname,
            })}
          </Txt>
        </Row>
        <PillButton
          hue="green"
          icon="checkmark"
          label={t('request.approve')}
          busy={approving.busy}
          onPress={() => approving.run(answer(true))}
        />
        <PillButton
          hue="white"
          label={t('request.decline')}
          busy={declining.busy}
          onPress={() => declining.run(answer(false))}
        />
      </Row>
      <Problem text={approving.problem ?? declining.problem} />
    </Card>
  );
}

const styles = StyleSheet.create({ words: { flexGrow: 1, flexShrink: 1, flexBasis: 320 } });
