import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';
import { onCall } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import {
  callAt,
  FUNCTIONS_REGION,
  grantOf,
  type CallGroup,
  type CallName,
  type GameDoc,
} from '@/core';
import { settleOverdue } from './challenges/settling';
import { countGame } from './games/counting';
import * as written from './handlers';
import { callerAddress } from './platform/address';
import { refuse, runCall, type Handler } from './platform/call';
import { followTask } from './tasks/following';
import { doUpkeep } from './upkeep';

const options = { region: FUNCTIONS_REGION, maxInstances: 10 };
const handlers: { [Name in CallName]: Handler<Name> } = written;

function callable(group: CallGroup) {
  return onCall(options, ({ data, auth, rawRequest }) => {
    const name = callAt(group, rawRequest.path) ?? refuse('badInput');
    return runCall(handlers[name] as Handler<CallName>, data, {
      signIn: auth
        ? {
            uid: auth.uid,
            provider: auth.token.firebase.sign_in_provider,
            grant: grantOf(auth.token),
          }
        : null,
      address: callerAddress(rawRequest.header('x-forwarded-for')),
      clock: Date.now,
    });
  });
}

export const joinClass = callable('joinClass');
export const adults = callable('adults');
export const pupils = callable('pupils');
export const challenges = callable('challenges');

export const gameCreated = onDocumentCreated(
  { ...options, document: 'games/{gameId}', retry: true },
  ({ data }) => data && countGame(data.id, data.data() as GameDoc, data.createTime.toMillis()),
);

export const taskWritten = onDocumentWritten(
  { ...options, document: 'tasks/{taskId}', retry: true },
  ({ params, data }) => {
    // Locking changes nobody's progress, and comes just as the class's games are being counted.
    const locking = data?.before.exists && !data.before.get('locked') && data.after.get('locked');
    return locking ? null : followTask(params.taskId, Date.now());
  },
);

export const settleUnwatched = onSchedule({ ...options, schedule: '* * * * *' }, () =>
  settleOverdue(Date.now),
);

export const hourlyUpkeep = onSchedule(
  { ...options, schedule: '1 * * * *', timeoutSeconds: 540 },
  () => doUpkeep(Date.now()),
);
