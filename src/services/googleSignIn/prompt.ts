import { AuthRequest, Prompt, type AuthRequestConfig } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';
import { Failure } from '../errors';

export interface GoogleClientIds {
  ios?: string;
  /** Android's tokens are made out to this one too. */
  web?: string;
}

interface Consent {
  request: AuthRequest;
  params: Record<string, string>;
}

/** Asks for the token to say when Google last checked who is there. */
const SESSION_AGE = JSON.stringify({ id_token: { auth_time: { essential: true } } });

/** Shows Google's own page. Resolves to null if it is closed, and rejects if Google refuses. */
export async function promptGoogle(
  clientId: string | undefined,
  config: Omit<AuthRequestConfig, 'clientId'>,
): Promise<Consent | null> {
  if (!clientId) throw new Failure('notSetUp');
  const request = new AuthRequest({
    ...config,
    clientId,
    scopes: ['openid', 'profile', 'email'],
    prompt: Prompt.SelectAccount,
    extraParams: { ...config.extraParams, claims: SESSION_AGE },
  });
  // A private session on iOS leaves no Google cookie for a child to sign in with afterwards.
  const result = await request.promptAsync(discovery, { preferEphemeralSession: true });
  if (result.type === 'error') throw new Failure('signInRefused', { cause: result.error });
  return result.type === 'success' ? { request, params: result.params } : null;
}
