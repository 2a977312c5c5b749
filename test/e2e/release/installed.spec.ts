import { once } from 'node:events';
import { appendFile, cp, readdir } from 'node:fs/promises';
import { createServer } from 'node:http';
import sirv from 'sirv';
import { addServiceWorker } from '../../../dev/serviceWorker.mjs';
import { test as base, expect, field, heading, part, tap } from '../support/device';
import { answer, quit, readQuestion, startRound } from '../support/playing';

/** `site` serves a copy of the release build. It lets nothing into the browser's ordinary cache. */
const test = base.extend({
  serviceWorkers: 'allow',
  site: async ({ page }, provide, { outputDir }) => {
    const folder = `${outputDir}/site`;
    await cp('.build/release', folder, { recursive: true, filter: (file) => !/\.map$/.test(file) });
    const server = createServer(sirv(folder, { dev: true })).listen(0, '127.0.0.1');
    await once(server, 'listening');
    const stop = () => server.close().closeAllConnections();

    await page.goto(`http://127.0.0.1:${server.address().port}/`);
    await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
    await provide({ folder, stop });
    stop();
  },
});

test('with the server stopped after one visit, it starts, plays a hop and previews a booklet', async ({
  page,
  site,
}) => {
  site.stop();
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      window.soundLength = this.duration;
      return play.call(this);
    };
  });
  await page.reload();

  await tap(page, 'Practise at home');
  await field(page, 'First name or nickname').fill('Łucja');
  await tap(page, "Let's go", 'Start', /Tadpole Shallows/);
  for (let asked = 0; asked < 20; asked++) {
    await page.keyboard.type(`${(await readQuestion(page)).result}\n`);
  }
  await expect(part(page, 'score')).toHaveText('20/20');
  expect(await page.evaluate('window.soundLength')).toBeGreaterThan(0);
  // The letter is outside the basic cut of the font, so this is the whole one.
  const faces = () => document.fonts.load('1em Nunito_800ExtraBold', 'Ł').then((all) => all.length);
  expect(await page.evaluate(faces)).toBe(1);

  await page.goto(new URL('/?page=worksheets', page.url()).href);
  await tap(page, ...'1985', 'Generate booklet');
  const preview = page.frameLocator('iframe[title="Booklet preview"]');
  await expect(preview.getByRole('region', { name: /^Sheet \d+ of 10$/ })).toHaveCount(10);

  // Also kept: the scripts that load late, and what a browser needs to install the app.
  const scripts = await readdir(`${site.folder}/_expo/static/js/web`);
  const kept = await page.evaluate(async (names) => {
    const { icons } = await (await fetch('/manifest.json')).json();
    const files = [
      ...names.map((name) => `/_expo/static/js/web/${name}`),
      ...icons.map(({ src }) => src),
    ];
    return Promise.all(files.map(async (file) => (await fetch(file)).ok));
  }, scripts);
  expect(kept).toEqual(Array(scripts.length + 3).fill(true));
});

test('a new release waits out typed text and a game, and takes over back at Home', async ({
  page,
  site,
}) => {
  const running = (release) => page.locator(`meta[name="release-${release}"]`);
  async function publish(release) {
    await appendFile(`${site.folder}/index.html`, `<meta name="release-${release}">`);
    await addServiceWorker(site.folder);
    const fetched = async () => {
      const registration = await navigator.serviceWorker.ready;
      await registration.update();
      return registration.waiting !== null;
    };
    await expect.poll(() => page.evaluate(fetched)).toBe(true);
  }

  await tap(page, 'Practise at home');
  await field(page, 'First name or nickname').fill('Lia');
  await publish(2);
  await expect(field(page, 'First name or nickname')).toHaveValue('Lia');
  await tap(page, "Let's go");
  await expect(running(2)).toBeAttached();
  await expect(heading(page, 'Lia')).toBeVisible();

  await startRound(page);
  await answer(page, '1');
  await publish(3);
  await answer(page, '1');
  await readQuestion(page);
  await quit(page);
  await expect(part(page, 'score')).toHaveText('2/2');
  await expect(running(3)).not.toBeAttached();

  await tap(page, 'Home');
  await expect(running(3)).toBeAttached();
  await expect(page.getByLabel('Best streak 2')).toBeVisible();
});
