import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const SIZES = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 568, height: 320 },
  { width: 844, height: 390 },
  { width: 768, height: 1024 },
  { width: 1024, height: 768 },
];

/**
 * Checks the screen as it stands: no accessibility violation, and no link out of the app. Under
 * `npm run screenshots` it also saves a picture at every size.
 */
export async function look(page, name, { moment = false } = {}) {
  // A reward's moment would pass halfway through the check.
  await expect(page.getByTestId('moment')).toHaveCount(Number(moment), { timeout: 20_000 });
  const own = page.viewportSize();
  for (const size of process.env.SCREENSHOTS ? SIZES : []) {
    await page.setViewportSize(size);
    await page.waitForTimeout(300);
    await page.screenshot({ path: `screenshots/${name}/${size.width}x${size.height}.png` });
  }
  await page.setViewportSize(own);

  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false })
    .analyze();
  const found = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
  expect.soft(found, `accessibility of ${name}`).toEqual([]);
  expect(await page.locator('a[href], [role=link]').count()).toBe(0);
}
