import { button, expect, field, heading, radio, tap } from './device';

export async function makeProfile(page, nickname = 'Lia') {
  await page.goto('/');
  await tap(page, 'Practise at home');
  await field(page, 'First name or nickname').fill(nickname);
  await tap(page, "Let's go");
  await expect(heading(page, nickname)).toBeVisible();
}

export async function chooseTopic(page, operation, level) {
  await radio(page, operation).click();
  await radio(page, new RegExp(`^Level ${level}`)).click();
}

export async function startRound(page, operation = 'Add', level = 1, length = '10 questions') {
  await tap(page, operation);
  await chooseTopic(page, operation, level);
  await radio(page, length).click();
  await tap(page, 'Start');
}

/** Reads the question off the screen, and works it out without the app's help. */
export async function readQuestion(page) {
  const asked = await page.waitForFunction(() => {
    const question = document.querySelector('[data-testid=question]');
    return (
      question &&
      !question.closest('[aria-live]').textContent.includes('Right!') &&
      question.textContent
    );
  });
  const sum = await asked.jsonValue();
  const [left, sign, right, , total] = sum.split(' ');
  const [a, b] = [Number(left), Number(right)];
  if (right === '?') return { sum, a, sign, result: total - a };
  return { sum, a, b, sign, result: { '+': a + b, '−': a - b, '×': a * b, '÷': a / b }[sign] };
}

export async function enter(page, number) {
  await tap(page, ...String(number), 'Submit');
}

/** Answers on the keypad, one question per mark: `'110'` is right, right, wrong. */
export async function answer(page, marks, { racing = false } = {}) {
  const asked = [];
  for (const mark of marks) {
    const question = await readQuestion(page);
    asked.push(question);
    await enter(page, question.result + (mark === '1' ? 0 : 1));
    if (mark === '0' && !racing) await moveOn(page);
  }
  return asked;
}

/** Next ignores a tap that comes as fast as the second half of a double tap. */
export async function moveOn(page) {
  await button(page, 'Next').waitFor();
  await page.waitForTimeout(550);
  await tap(page, 'Next');
}

export const quit = (page) => tap(page, 'Pause', 'Quit', 'Yes, quit');
export const right = (count) => '1'.repeat(count);
export const wrong = (count) => '0'.repeat(count);
