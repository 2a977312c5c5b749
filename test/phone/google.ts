import { native } from './native';

export const REDIRECT = 'app.tallyhop:/oauthredirect';

/** On iOS, Google's page returns to the app with this query, or is closed if it is null. */
export function googleReturns(query) {
  native.ExpoWebBrowser.openAuthSessionAsync.mockImplementation(async (page) => {
    const state = new URL(page).searchParams.get('state');
    const url = `${REDIRECT}?${new URLSearchParams({ state, ...query })}`;
    return query ? { type: 'success', url } : { type: 'cancel' };
  });
}

/** Signing in works, on either phone. Returns the reply that iOS will fetch, by its address. */
export function googleGives(idToken) {
  googleReturns({ code: 'one-time-code' });
  native.NitroGoogleSignin.presentExplicitSignIn.mockResolvedValue({
    type: 'success',
    data: { idToken },
  });
  return { 'oauth2.googleapis.com/token': { access_token: 'access', id_token: idToken } };
}
