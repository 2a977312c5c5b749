import {
  button,
  expect,
  figure,
  heading,
  openTab,
  part,
  restart,
  sees,
  setVisible,
  tap,
  test,
  text,
  toggle,
} from './support/device';
import { look } from './support/look';
import {
  answer,
  enter,
  makeProfile,
  moveOn,
  quit,
  readQuestion,
  right,
  startRound,
} from './support/playing';

test('the keypad takes four digits, no leading zeros, and a change of mind', async ({ page }) => {
  await makeProfile(page);
  await startRound(page, 'Multiply', 4);
  await answer(page, '101111');
  const { result } = await readQuestion(page);

  await tap(page, 'Submit', '0', '0', '1', '2', '3', '4', '5');
  await expect(part(page, 'entry')).toHaveText('1234');
  await look(page, 'game');
  await tap(page, 'Delete', 'Delete', 'Delete', 'Delete');
  await enter(page, result);
  await expect(figure(page, 'Streak 5')).toBeVisible();
});

test('a double tap or a held Enter answers once and keeps the correction', async ({ page }) => {
  await makeProfile(page);
  await startRound(page);
  await tap(page, '9', '9');
  await button(page, 'Submit').dblclick();
  await sees(page, 'You said 99');
  await expect(figure(page, 'Question 1 of 10')).toBeVisible();
  await moveOn(page);

  await page.keyboard.type('987');
  await page.keyboard.press('Backspace');
  for (let repeat = 0; repeat < 10; repeat++) {
    await page.keyboard.down('Enter');
    await page.waitForTimeout(100);
  }
  await page.keyboard.up('Enter');
  await sees(page, 'You said 98');
  await expect(figure(page, 'Question 2 of 10')).toBeVisible();
  await page.keyboard.press('Enter');
  await expect(figure(page, 'Question 3 of 10')).toBeVisible();
});

test('a round can be set up, played and quit by keyboard alone', async ({ page }) => {
  const press = async (control, key = 'Enter') => {
    await control.waitFor();
    await expect(async () => {
      await page.keyboard.press('Tab');
      expect(await control.evaluate((element) => element === document.activeElement)).toBe(true);
    }).toPass({ intervals: [0], timeout: 20_000 });
    await page.keyboard.press(key);
  };
  await makeProfile(page);
  await press(button(page, 'Subtract'));
  await press(page.getByRole('radio', { name: '20 questions' }), 'Space');
  await press(button(page, 'Start'));

  await page.keyboard.type(`${(await readQuestion(page)).result}\n`);
  await expect(figure(page, 'Question 2 of 20')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog', { name: 'Paused' }).locator(':focus')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(part(page, 'question')).toBeVisible();
  await press(button(page, 'Skip'));
  await sees(page, 'Skipped');

  await page.keyboard.press('Escape');
  await press(button(page, 'Quit'));
  await press(button(page, 'Yes, quit'));
  await expect(part(page, 'score')).toHaveText('1/2');
});

test('a reload resumes at the same question, with the mistake and the streak', async ({ page }) => {
  await makeProfile(page);
  await startRound(page);
  await answer(page, '011');
  const { sum } = await readQuestion(page);

  await restart(page);
  await sees(page, 'You were on question 4');
  await tap(page, 'Carry on');
  await expect(part(page, 'question')).toHaveText(sum);
  await expect(figure(page, 'Streak 2')).toBeVisible();
  await enter(page, 99);

  await restart(page);
  await tap(page, 'Carry on');
  await answer(page, right(6));
  await expect(part(page, 'score')).toHaveText('8/10');
});

test('the timer stops for a pause, the background and a correction', async ({ page }) => {
  await page.clock.install();
  await makeProfile(page);
  await tap(page, 'Add');
  await toggle(page, 'Show timer').click();
  await tap(page, 'Start');
  await readQuestion(page);
  await page.clock.fastForward('02:00');
  const twoMinutesIn = figure(page, /^Time 2:\d\d$/);
  await expect(twoMinutesIn).toBeVisible();
  await look(page, 'game-timer');

  await setVisible(page, false);
  await page.clock.fastForward('03:00');
  await setVisible(page, true);
  await expect(part(page, 'question')).toHaveCount(0);
  await look(page, 'game-paused');
  await tap(page, 'Quit');
  await look(page, 'game-quit');
  await tap(page, 'Keep playing');

  await enter(page, 99);
  await page.clock.fastForward('10:00');
  await sees(page, 'You said 99');
  await tap(page, 'Next');
  await expect(twoMinutesIn).toBeVisible();
});

test('free play is finished by its button, and quitting abandons', async ({ page }) => {
  await makeProfile(page);
  await startRound(page);
  await quit(page);
  await startRound(page, 'Mixed', 6, 'Free play');
  await answer(page, right(4));
  await readQuestion(page);
  await look(page, 'game-free-play');
  await tap(page, 'Finish');
  await expect(figure(page, 'New badge: All four')).toBeVisible();

  await tap(page, 'Home');
  await openTab(page, 'Me');
  await tap(page, 'Statistics');
  await expect(part(page, 'history-row')).toHaveText([/Practice4\/4$/]);
});

test('a failed save is shown, and retried until nothing is lost', async ({ page }) => {
  await makeProfile(page);
  await startRound(page);
  const mend = await page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
    return () => void (IDBObjectStore.prototype.put = put);
  });
  await answer(page, right(2));
  await sees(page, "can't save just now");
  await look(page, 'not-saving');
  const notice = await page.getByRole('alert').boundingBox();
  expect((await button(page, 'Pause').boundingBox()).y).toBeGreaterThan(notice.y + notice.height);

  await mend.evaluate((restore) => restore());
  await expect(text(page, "can't save just now")).toHaveCount(0);
  await restart(page);
  await sees(page, 'You were on question 3');
});

test('a slow start says so, and one that fails can be tried again', async ({ page }) => {
  await page.addInitScript(() => {
    const stuck = { error: new Error('The disk is busy') };
    indexedDB.open = () => stuck;
    window.failOpening = () => {
      indexedDB.open = () => {
        throw stuck.error;
      };
      stuck.onerror();
    };
  });
  await page.goto('/');
  await sees(page, 'Getting the pond ready');
  await look(page, 'slow-start');

  await page.evaluate(() => window.failOpening());
  await sees(page, 'Oops, we slipped');
  await look(page, 'crashed');
  await page.evaluate(() => delete indexedDB.open);
  await tap(page, 'Try again');
  await expect(button(page, 'Practise at home')).toBeVisible();
});

test('a second tab takes over, so that the two never write over each other', async ({
  page,
  context,
}) => {
  await makeProfile(page);
  const second = await context.newPage();
  await second.goto('/');
  await expect(heading(second, 'Lia')).toBeVisible();
  await sees(page, 'Tallyhop is open in another tab');
  await look(page, 'open-elsewhere');
});

for (const [reducedMotion, property] of [
  ['no-preference', 'transform'],
  ['reduce', 'opacity'],
]) {
  test(`with reduced motion at "${reducedMotion}", feedback animates ${property}`, async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await makeProfile(page);
    await page.waitForLoadState('networkidle');
    await startRound(page);
    const animated = await page.evaluateHandle(() => {
      const seen = new Set();
      addEventListener('animationstart', ({ animationName }) => {
        const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);
        const frames = rules.find((rule) => rule.name === animationName).cssText;
        for (const name of frames.match(/transform|opacity/g)) seen.add(name);
      });
      return seen;
    });
    await enter(page, 99);
    await expect.poll(() => animated.evaluate((seen) => [...seen])).toEqual([property]);
  });
}
