// Lets real devices use the real rules, with the functions in this process. So a test decides when
// each trigger runs, and which reply is lost.
import '../functions/ownProject';
import { grantOf } from '@/core';
import { countGame } from '../../functions/src/games/counting';
import * as handlers from '../../functions/src/handlers';
import { runCall } from '../../functions/src/platform/call';
import { auth, db } from '../../functions/src/platform/store';

function signInOf(authorization) {
  if (!authorization) return null;
  const claims = JSON.parse(Buffer.from(authorization.split('.')[1], 'base64url'));
  return { uid: claims.sub, provider: claims.firebase.sign_in_provider, grant: grantOf(claims) };
}

/** Answers a request that a device's SDK has addressed to a function. */
export async function serveCall(name, { headers, body }) {
  const signIn = signInOf(headers.Authorization);
  // The Auth emulator keeps devices' sign-ins under the app's project.
  if (name === 'setRole') await auth.createUser({ uid: signIn.uid });
  const visit = { signIn, address: '', clock: Date.now };
  return runCall(handlers[name], JSON.parse(body).data, visit).then(
    (result) => Response.json({ result }),
    ({ message, details }) => Response.json({ error: { status: 'UNKNOWN', message, details } }),
  );
}

/** Runs the trigger of every game that has yet to be counted. */
export async function countStoredGames() {
  for (const game of (await db.collection('games').get()).docs)
    if (!game.get('stamp')) await countGame(game.id, game.data(), game.createTime.toMillis());
}
