import { expect, test } from '@playwright/test';
import { EMPTY_SUMMARY, lettersHtml, localDay, reportsHtml, withBlankBacks } from '../../src/core';
import { summaryAfter } from '../support/learners';
import {
  fonts,
  HALF_INCH,
  nearTheEdgeOf,
  overlapsOn,
  PAPER_HEIGHTS,
  printHtml,
  spills,
  squeezeAsSafari,
} from './support/pdf';

const MARKUP = '"><img src=x>&lt';
const nicknames = [
  'W'.repeat(16),
  MARKUP,
  'Александра-Мария',
  '美咲'.repeat(8),
  'عبد الرحمن',
  'प्रियंका',
];
const className = `<b>$&</b> ${'W'.repeat(30)}`;
const summary = summaryAfter(
  ['times-2', 'q'.repeat(11), 3],
  ['times-2', 'q'.repeat(11), 2],
  ['add-big-regroup', 'x'.repeat(18), 1],
);

const reports = {
  title: MARKUP,
  className,
  today: localDay(Date.now()),
  date: '30 September 2027',
  pupils: nicknames.map((nickname, place) => ({
    nickname,
    startSkill: 'sub-hundreds-regroup',
    summary: place === 2 ? EMPTY_SUMMARY : summary,
    help: `Go over 999 + 999, 999 + 998 and 999 + 997 with ${nickname}, who has been getting them wrong.`,
  })),
};
const letters = {
  title: MARKUP,
  className,
  teacher: `Ms ${MARKUP}`,
  code: 'WWW WWW',
  expiry: 'Wednesday 30 September',
  nicknames,
};

for (const [name, html, words] of [
  [
    'reports',
    reportsHtml(reports, { fonts }),
    /11 of 342 facts known 55% right, of 40 asked 3 days in.* and 10 more/,
  ],
  [
    'letters',
    lettersHtml(letters, { fonts }),
    /WWW WWW.*Link with school.*30 September.*Ms "><img/,
  ],
]) {
  test(`${name} are a page each on A4 and Letter, with any name kept as text`, async ({ page }) => {
    await page.emulateMedia({ media: 'print' });
    for (const format of Object.keys(PAPER_HEIGHTS)) {
      const pages = await printHtml(page, html, { format });
      expect(pages).toHaveLength(nicknames.length);
      expect(pages[0].text).toMatch(words);
      expect(pages[0].text).toContain(nicknames[0]);
      expect(pages[1].text).toContain(MARKUP);
      expect(pages[1].text).toContain('<b>$&</b>');
      // Joined scripts set their letters over each other on purpose.
      expect(pages.slice(0, 3).flatMap(overlapsOn)).toEqual([]);
      expect(pages.flatMap((each) => nearTheEdgeOf(each, HALF_INCH))).toEqual([]);
    }
    await expect(page.getByRole('region')).toContainText(nicknames);
    await expect(page.locator('img')).toHaveCount(0);
    expect(await spills(page)).toEqual([]);
    expect(await squeezeAsSafari(page, html)).toEqual([]);

    const sides = await printHtml(page, withBlankBacks(html), { format: 'A4' });
    expect(sides.map(({ text }) => (text.trim() ? 'page' : '-')).join('')).toBe(
      nicknames.map(() => 'page').join('-'),
    );
  });
}
