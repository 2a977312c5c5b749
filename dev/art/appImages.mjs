import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { build } from 'esbuild';
import { findChromium } from '../chromium.mjs';

/** Loads the app's own drawings, which are TypeScript, so that the frog is drawn in one place. */
async function loadArtwork() {
  const { outputFiles } = await build({
    stdin: {
      contents: `export * from './tokens'; export * from './art/artwork'; export * from './art/frogArtwork';`,
      resolveDir: fileURLToPath(new URL('../../src/ui', import.meta.url)),
    },
    bundle: true,
    format: 'esm',
    write: false,
  });
  return import(`data:text/javascript,${encodeURIComponent(outputFiles[0].text)}`);
}

export async function makeAppImages() {
  const { frog, frogOnPad, palette, toSvg } = await loadArtwork();
  // `span` is the share of the image's width that the drawing takes. Android may crop an adaptive
  // icon to a circle 61% as wide, and the splash image to one 67% as wide as its 288 dp canvas.
  const images = {
    'assets/icon.png': { side: 1024, artwork: frog('happy'), span: 0.82, ground: palette.water },
    'assets/adaptive-icon.png': { side: 1024, artwork: frog('happy'), span: 0.46 },
    'assets/splash-icon.png': { side: 800, artwork: frogOnPad('happy'), span: 0.8 },
    'assets/favicon.png': { side: 48, artwork: frog('happy'), span: 1 },
    'public/icons/192.png': { side: 192, artwork: frog('happy'), span: 0.96 },
    'public/icons/512.png': { side: 512, artwork: frog('happy'), span: 0.96 },
    'public/icons/maskable.png': {
      side: 512,
      artwork: frog('happy'),
      span: 0.6,
      ground: palette.water,
    },
    'public/icons/apple.png': {
      side: 180,
      artwork: frog('happy'),
      span: 0.82,
      ground: palette.water,
    },
  };

  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--host-resolver-rules=MAP * ~NOTFOUND'],
  });
  try {
    const files = {
      'public/icons/loading.svg': toSvg(frogOnPad('happy')).replace(
        '<svg',
        '<svg xmlns="http://www.w3.org/2000/svg"',
      ),
    };
    for (const [name, { side, artwork, span, ground = 'none' }] of Object.entries(images)) {
      const page = await browser.newPage({ viewport: { width: side, height: side } });
      await page.setContent(`<!doctype html>
        <style>
          body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${ground} }
          svg { width: ${side * span}px }
        </style>
        ${toSvg(artwork)}`);
      files[name] = await page.screenshot({ omitBackground: ground === 'none' });
    }
    return files;
  } finally {
    await browser.close();
  }
}
