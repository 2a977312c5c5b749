import { applicationId } from 'expo-application';
import { exchangeCodeAsync, TokenError } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';
import { Failure } from '../errors';
import { promptGoogle, type GoogleClientIds } from './prompt';

/** iOS gets a code from Google and exchanges it, with PKCE in place of a client secret. */
export async function askGoogle(clientIds: GoogleClientIds): Promise<string | null> {
  const redirectUri = `${applicationId}:/oauthredirect`;
  const consent = await promptGoogle(clientIds.ios, { redirectUri });
  if (!consent) return null;

  const { clientId, codeVerifier = '' } = consent.request;
  const { idToken } = await exchangeCodeAsync(
    {
      clientId,
      redirectUri,
      code: consent.params.code ?? '',
      extraParams: { code_verifier: codeVerifier },
    },
    discovery,
  ).catch((cause: unknown) => {
    throw new Failure(cause instanceof TokenError ? 'signInRefused' : 'offline', { cause });
  });
  if (!idToken) throw new Failure('signInRefused');
  return idToken;
}
