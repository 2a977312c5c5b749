/**
 * The Firestore emulator goes on serving the listeners of a page that has gone, and every write
 * gets slower for it. This notes a context's listeners, and returns a function that ends them.
 */
export function trackListeners(context) {
  const endings = new Set();
  context.on('request', (request) => {
    const { hostname, origin, pathname, searchParams } = new URL(request.url());
    const session =
      hostname === '127.0.0.1' && pathname.endsWith('/Listen/channel') && searchParams.get('SID');
    if (session)
      endings.add(
        `${origin}${pathname}?${new URLSearchParams({ VER: '8', RID: '1', SID: session, TYPE: 'terminate' })}`,
      );
  });
  return async () => {
    await context.setOffline(true);
    // The emulator may close a kept connection just as it is used again.
    await Promise.all([...endings].map((url) => fetch(url, { headers: { connection: 'close' } })));
  };
}
