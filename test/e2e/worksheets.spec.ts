import { button, expect, field, sees, tap, test, toggle } from './support/device';
import { look } from './support/look';
import { chooseTopic, makeProfile } from './support/playing';
import { catchPrinting } from './support/printer';

const preview = (page) => page.frameLocator('iframe[title="Booklet preview"]');

// Offline, a page's fonts come from the service worker.
test.use({ serviceWorkers: 'allow' });

test('acceptance 11: a booklet has 10 sheets of 20 questions and its key, offline', async ({
  page,
  context,
}) => {
  await makeProfile(page);
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
  await context.setOffline(true);
  await tap(page, 'Settings', /^For grown-ups/, ...'1985', /^Worksheets/);
  await chooseTopic(page, 'Multiply', 4);
  await toggle(page, /^Answer key/).click();
  await tap(page, 'Generate booklet');

  const sheets = preview(page).getByRole('region', { name: /^Sheet \d+ of 10$/ });
  await expect(sheets).toHaveCount(10);
  for (const sheet of await sheets.all()) {
    const questions = await sheet.locator('li').allTextContents();
    expect(questions.filter((question) => question.includes('×'))).toHaveLength(20);
  }
  await expect(preview(page).getByRole('region', { name: /^Answer key/ })).toHaveCount(2);
  await expect(page.getByTitle('Booklet preview')).toHaveAttribute('srcdoc', /@font-face/);
  await look(page, 'booklet-preview');

  const printed = await preview(page).locator('li').allTextContents();
  await tap(page, 'Back');
  await look(page, 'worksheets');
  await tap(page, /^Multiplication practice/);
  await expect.poll(() => preview(page).locator('li').allTextContents()).toEqual(printed);
});

test('with no profile, Print prints the booklet alone, and a failure keeps the preview', async ({
  page,
}) => {
  await page.goto('/');
  await tap(page, 'Worksheets', ...'1985');
  const title = "Łucja's <b>sums</b> & more";
  await field(page, 'Title').fill('x'.repeat(61));
  await sees(page, 'Use 60 characters at most.');
  await field(page, 'Title').fill(title);
  await tap(page, 'Generate booklet');

  const printer = await catchPrinting(page, 'li');
  await tap(page, 'Print');
  await expect.poll(() => printer.evaluate(({ jobs }) => jobs)).toEqual([[title, 200]]);

  await printer.evaluate((state) => void (state.broken = true));
  await tap(page, 'Print');
  await sees(page, "The booklet couldn't be printed.");
  await expect(button(page, 'Print')).toBeVisible();
  await expect(preview(page).locator('h1').first()).toHaveText(title);
  await look(page, 'booklet-print-failed');

  const [mark] = (await preview(page).locator('header').first().textContent()).match(/[A-Z]\d{3}/);
  await tap(page, 'Back');
  await expect(button(page, /^Łucja/)).toContainText(mark);
  await tap(page, 'Back');
  await expect(button(page, 'Practise at home')).toBeVisible();
});
