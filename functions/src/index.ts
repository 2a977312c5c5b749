import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';
import { onCall } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { FUNCTIONS_REGION, type CallName, type GameDoc } from '@/core';
import { settleOverdue } from './challenges/settling';
import { countGame } from './games/counting';
import * as written from './handlers';
import { callerAddress } from './platform/address';
import { runCall, type Handler } from './platform/call';
import { followTask } from './tasks/following';
import { doUpkeep } from './upkeep';

const options = { region: FUNCTIONS_REGION, maxInstances: 10 };
const handlers: { [Name in CallName]: Handler<Name> } = written;

function callable<Name extends CallName>(name: Name) {
  return onCall(options, ({ data, auth, rawRequest }) =>
    runCall(handlers[name], data, {
      signIn: auth ? { uid: auth.uid, provider: auth.token.firebase.sign_in_provider } : null,
      address: callerAddress(rawRequest.header('x-forwarded-for')),
      clock: Date.now,
    }),
  );
}

export const setRole = callable('setRole');
export const deleteAccount = callable('deleteAccount');
export const createClass = callable('createClass');
export const renewCode = callable('renewCode');
export const endCode = callable('endCode');
export const deleteClass = callable('deleteClass');
export const joinClass = callable('joinClass');
export const addPupils = callable('addPupils');
export const issuePasses = callable('issuePasses');
export const renamePupil = callable('renamePupil');
export const setStartSkill = callable('setStartSkill');
export const removeFromClass = callable('removeFromClass');
export const deletePupil = callable('deletePupil');
export const checkPupils = callable('checkPupils');
export const repairSummary = callable('repairSummary');
export const requestLink = callable('requestLink');
export const answerLink = callable('answerLink');
export const dismissLink = callable('dismissLink');
export const serverTime = callable('serverTime');
export const sendInvite = callable('sendInvite');
export const acceptInvite = callable('acceptInvite');
export const declineInvite = callable('declineInvite');
export const cancelInvite = callable('cancelInvite');
export const leaveChallenge = callable('leaveChallenge');
export const settleChallenge = callable('settleChallenge');

export const gameCreated = onDocumentCreated(
  { ...options, document: 'games/{gameId}', retry: true },
  ({ data }) => data && countGame(data.id, data.data() as GameDoc, data.createTime.toMillis()),
);

export const taskWritten = onDocumentWritten(
  { ...options, document: 'tasks/{taskId}', retry: true },
  ({ params }) => followTask(params.taskId, Date.now()),
);

export const settleUnwatched = onSchedule({ ...options, schedule: '* * * * *' }, () =>
  settleOverdue(Date.now),
);

export const hourlyUpkeep = onSchedule(
  { ...options, schedule: '1 * * * *', timeoutSeconds: 540 },
  () => doUpkeep(Date.now()),
);
