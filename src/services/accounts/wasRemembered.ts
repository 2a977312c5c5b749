const FRESH_SECONDS = 5 * 60;

/**
 * Whether Google issued this ID token from a session left in the browser, which a child could tap
 * through. Google can't be asked to want the password again, but it tells when it last did.
 */
export async function wasRemembered(idToken: string): Promise<boolean> {
  const payload = /^[\w-]+\.([\w-]+)\./.exec(idToken)?.[1];
  if (!payload) return false;
  const claims: { iat: number; auth_time?: number } = JSON.parse(
    atob(payload.replaceAll('-', '+').replaceAll('_', '/')),
  );
  return claims.iat - (claims.auth_time ?? claims.iat) > FRESH_SECONDS;
}
