// Runs beside the app in a browser. dev/serviceWorker.mjs bundles it with the build's list of files.
import { clientsClaim } from 'workbox-core';
import { addPlugins, precacheAndRoute } from 'workbox-precaching';
import { RangeRequestsPlugin } from 'workbox-range-requests';

// Safari plays a sound only if it is given the range of bytes that it asked for.
addPlugins([new RangeRequestsPlugin()]);
// Every screen's address is the one page, with a query.
precacheAndRoute(self.__WB_MANIFEST, { ignoreURLParametersMatching: [/./] });
clientsClaim();

// A new release waits until the app says that nothing is under way, or until the app is closed.
self.addEventListener('message', ({ data }) => {
  if (data === 'take over') void self.skipWaiting();
});

// A request that wakes the old worker just as it hands over delays the new one by minutes. So, where
// a browser allows it, the server's traffic and the icon that each new address asks for pass it by.
self.addEventListener('install', (event) => {
  const elsewhere = { not: { urlPattern: '/*' } };
  const condition = { or: [elsewhere, { urlPattern: '/favicon.ico' }] };
  event.addRoutes?.({ condition, source: 'network' }).catch(() => {});
});
