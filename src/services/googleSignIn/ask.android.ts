import {
  GoogleOneTapSignIn,
  isCancelledResponse,
  isSuccessResponse,
} from 'react-native-nitro-google-signin';
import { Failure, logAs } from '../errors';
import type { GoogleClientIds } from './prompt';

/** Google no longer returns from its page to an Android app, so Credential Manager asks instead. */
export async function askGoogle({ web }: GoogleClientIds): Promise<string | null> {
  if (!web) throw new Failure('notSetUp');
  GoogleOneTapSignIn.configure({ webClientId: web });
  await GoogleOneTapSignIn.checkPlayServices();
  const response = await GoogleOneTapSignIn.presentExplicitSignIn();
  if (isCancelledResponse(response)) return null;
  if (!isSuccessResponse(response)) throw new Failure('signInRefused');

  // Firebase holds the session, so the library need not keep its own copy of the account.
  await GoogleOneTapSignIn.signOut().catch(logAs('clearing Google’s sign-in'));
  return response.data.idToken;
}
