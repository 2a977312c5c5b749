import { DAY_MS } from '../../../src/core';

const TELLS_THE_TIME = /\/(checkPupils|serverTime)$/;

/**
 * Moves a device to another moment, before or after it opens the app. Setting `page.clock` alone
 * gives it a wrong clock, which the server puts right, so this moves the time that the server tells
 * it too. The server's own work keeps the real time: play earlier days first, and end on today.
 */
export async function travelTo(page, moment) {
  const aheadMs = new Date(moment).getTime() - Date.now();
  // The newest route answers.
  await page.route(TELLS_THE_TIME, async (route) => {
    // The test may end while the request is on its way.
    const reply = await route
      .fetch()
      .then((response) => response.json())
      .catch(() => null);
    if (!reply) return;
    await route.fulfill({
      headers: { 'access-control-allow-origin': '*' },
      json: { result: { ...reply.result, now: reply.result.now + aheadMs } },
    });
  });
  await page.clock.setSystemTime(moment);
  // As when a device wakes, open screens look at the time again.
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

export const daysAgo = (days) => Date.now() - days * DAY_MS;
