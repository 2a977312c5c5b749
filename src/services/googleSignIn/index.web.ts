import { makeRedirectUri, ResponseType } from 'expo-auth-session';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { randomId } from '../random';
import { promptGoogle, type GoogleClientIds } from './prompt';

/** Google gives a web client no code exchange without a secret, so it asks for the token itself. */
export async function askGoogle(clientIds: GoogleClientIds): Promise<string | null> {
  const consent = await promptGoogle(clientIds.web, {
    redirectUri: makeRedirectUri(),
    responseType: ResponseType.IdToken,
    usePKCE: false,
    extraParams: { nonce: randomId() },
  });
  return consent?.params.id_token ?? null;
}

/** In the pop-up that Google sends back here, hands the result to the app's own window. */
export function closesSignInWindow(): boolean {
  return location.hash.includes('state=') && maybeCompleteAuthSession().type === 'success';
}
