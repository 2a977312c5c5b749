import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import { injectManifest } from 'workbox-build';

/** Adds to a finished web build the worker that keeps all of it for use with no network. */
export async function addServiceWorker(folder) {
  const swSrc = `${folder}/service-worker.bundle.js`;
  await build({
    entryPoints: ['src/app/release/serviceWorker.js'],
    outfile: swSrc,
    bundle: true,
    minify: true,
  });
  const { warnings } = await injectManifest({
    swSrc,
    swDest: `${folder}/service-worker.js`,
    globDirectory: folder,
    globPatterns: ['**/*'],
    // This replaces a default that would leave out the fonts under assets/node_modules.
    globIgnores: ['**/*.map', 'metadata.json', 'favicon.ico'],
    // A name with a hash in it can come from the browser's cache, where the first visit left it.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    maximumFileSizeToCacheInBytes: 4_000_000,
  });
  await rm(swSrc);
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
