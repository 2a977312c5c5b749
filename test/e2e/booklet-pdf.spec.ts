import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { bookletHtml, focusOn, LEVELS, OPERATIONS, SIGNS, SKILLS } from '../../src/core';
import {
  countPages,
  fonts,
  HALF_INCH,
  nearTheEdgeOf,
  overlapsOn,
  PAPER_HEIGHTS,
  printHtml,
  spills,
  squeezeAsSafari,
} from './support/pdf';

const WIDEST = { title: 'Big sums', operation: 'add', level: 6, withAnswers: true, seed: 6 };

const print = (page, booklet, paper, options = { fonts }) =>
  printHtml(page, bookletHtml(booklet, options), paper);

const workOut = (a, sign, b) => ({ '+': +a + +b, '−': a - b, '×': a * b, '÷': a / b })[sign];

function isTrue(keyLine) {
  const [, a, sign, b, result] = keyLine.replace(/<\/?b>/g, '').match(/^(\d+)(\D)(\d+)=(\d+)$/);
  return workOut(a, sign, b) === Number(result);
}

/** Works each printed question out afresh, and writes it as the key should. */
function solved(sheetText) {
  return [...sheetText.matchAll(/(\d+) (\d+) ([+−×÷]) (\d+) =/g)].map(([, number, a, sign, b]) => {
    const answer = workOut(a, sign, b);
    return { number: Number(number), sign, line: `${number}) ${a} ${sign} ${b} = ${answer}` };
  });
}

function expectWhole(pages, { title, operation, level, withAnswers }) {
  expect(pages).toHaveLength(withAnswers ? 12 : 10);
  const keys = pages.slice(10).flatMap(({ text }) => text.match(/Sheet \d+ [\d\s)+−×÷=]+\d/g));

  pages.slice(0, 10).forEach(({ text }, index) => {
    const questions = solved(text);
    expect(text).toMatch(new RegExp(`Score / 20 Name Date .+ Sheet ${index + 1} of 10$`));
    expect(questions.map(({ number }) => number)).toEqual([...Array(21).keys()].slice(1));
    expect(new Set(questions.map(({ sign }) => sign))).toEqual(
      new Set(operation === 'mixed' ? Object.values(SIGNS) : [SIGNS[operation]]),
    );
    if (withAnswers) {
      expect(keys[index]).toBe(`Sheet ${index + 1} ${questions.map(({ line }) => line).join(' ')}`);
    }
  });

  // A long title breaks over lines, which read back as spaces.
  const unspaced = (text) => text.replace(/ /g, '');
  for (const page of pages) {
    expect(unspaced(page.text)).toContain(unspaced(title));
    expect(page.text).toContain(`level ${level}`);
    expect([...overlapsOn(page), ...nearTheEdgeOf(page, HALF_INCH)]).toEqual([]);
  }
}

for (const [shift, format] of Object.keys(PAPER_HEIGHTS).entries()) {
  test.describe(`a booklet printed on ${format}`, () => {
    for (const level of LEVELS) {
      const operation = OPERATIONS[(level + shift * 3) % OPERATIONS.length];
      test(`has a right key for level ${level} ${operation}`, async ({ page }) => {
        const booklet = { title: 'Week 3', operation, level, withAnswers: true, seed: level };
        expectWhole(await print(page, booklet, { format }), booklet);
      });
    }

    test('holds the widest sums and their 200 answers, under a title with markup', async ({
      page,
    }) => {
      const booklet = { ...WIDEST, title: "Łucja's <b>sums</b> & more" };
      const pages = await print(page, booklet, { format });
      expectWhole(pages, booklet);
      for (const { text } of pages) expect(text).toContain(booklet.title);
    });

    test('is ten pages without the key, also in the fallback font', async ({ page }) => {
      const booklet = { ...WIDEST, withAnswers: false };
      expectWhole(await print(page, booklet, { format }, {}), booklet);
    });

    for (const title of ['W'.repeat(60), '算数の練習'.repeat(12)]) {
      test(`fits a 60-character title of ${title.slice(0, 5)}`, async ({ page }) => {
        const booklet = { ...WIDEST, title };
        await page.emulateMedia({ media: 'print' });
        const pages = await print(page, booklet, { format });
        // Other scripts come from the computer's own fonts, and without one they do not read back.
        expectWhole(pages, { ...booklet, title: title.replace(/\W/g, '') });
        await expect(page.locator('h1')).toHaveText(Array(12).fill(title));
        expect(await spills(page)).toEqual([]);
      });
    }
  });
}

test('the fullest booklet fits the height that Safari leaves on Letter', async ({ page }) => {
  const html = bookletHtml({ ...WIDEST, title: 'W'.repeat(60) }, { fonts });
  expect(await squeezeAsSafari(page, html)).toEqual([]);
});

// Reading a PDF's text is the slow part, so each is only counted, and its sums are read from the page.
test('every skill prints 10 sheets and a right key, with nothing cut off', async ({ page }) => {
  test.slow();
  await page.emulateMedia({ media: 'print' });
  for (const { id } of SKILLS) {
    await page.setContent(bookletHtml({ ...WIDEST, ...focusOn([id]) }, { fonts }));
    const lines = await page.$$eval('li', (items) =>
      items.map((item) => item.innerHTML.replace(/<small>.*<\/small>|\s/g, '')),
    );
    const [asked, key] = [lines.slice(0, 200), lines.slice(200)];
    expect(
      key.map((line) => line.replace(/<b>\d+<\/b>/, '<i></i>')),
      id,
    ).toEqual(asked);
    expect(key.filter(isTrue), id).toHaveLength(200);
    expect(await spills(page), id).toEqual([]);
    expect(await countPages(await page.pdf({ format: 'A4' })), id).toBe(12);
  }
});

test('gap questions are printed with their box in the middle, which the key fills', async ({
  page,
}) => {
  const skills = ['make-20', 'make-100'];
  await page.emulateMedia({ media: 'print' });
  const pages = await print(page, { ...WIDEST, skills }, { format: 'A4' });
  const filled = [...pages[0].text.matchAll(/(\d+) (\d+) \+ = (20|100)/g)].map(
    ([, number, start, total]) => `${number}) ${start} + ${total - start} = ${total}`,
  );
  expect(filled).toHaveLength(20);
  expect(pages[0].text).toContain('Pairs that make 20, pairs that make 100');
  expect(pages[10].text).toContain(`Sheet 1 ${filled.join(' ')}`);
  expect([...pages.flatMap(overlapsOn), ...(await spills(page))]).toEqual([]);
});

test.describe('the booklet on a screen', () => {
  // As in a frame, where the width is the frame's own and not the one the page asks a phone for.
  test.use({ isMobile: false });

  for (const width of [290, 800]) {
    test(`shows every page whole at ${width} px`, async ({ page }) => {
      await page.setViewportSize({ width, height: 640 });
      await page.setContent(bookletHtml({ ...WIDEST, title: 'W'.repeat(60) }, { fonts }));
      await expect(page.getByRole('region')).toHaveCount(12);
      const last = page.getByRole('region', { name: 'Answer key 2 of 2' });
      await last.scrollIntoViewIfNeeded();
      await expect(last.getByText('Sheet 8')).toBeInViewport();

      const sheet = await last.boundingBox();
      expect(sheet.width).toBeGreaterThan(width * 0.9);
      expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(width);
      expect(await spills(page)).toEqual([]);
    });
  }

  test('passes the accessibility checks', async ({ page }) => {
    await page.setContent(bookletHtml(WIDEST, { fonts }));
    const { violations } = await new AxeBuilder({ page }).analyze();
    expect(violations).toEqual([]);
  });
});
