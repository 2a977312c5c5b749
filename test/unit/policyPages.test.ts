import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { privacyPolicy } from '@/core/policy';

const wording = (operator) => privacyPolicy(operator).flatMap(({ paragraphs }) => paragraphs);

test('the web build’s two pages give the app’s text, and the operator as text', () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'tallyhop-'));
  execFileSync(process.execPath, ['dev/policyPages.mjs', folder], {
    env: {
      EXPO_PUBLIC_OPERATOR_NAME: 'Oak & <Elm>',
      EXPO_PUBLIC_OPERATOR_EMAIL: 'office@example.org',
    },
  });
  const [privacy, deleting] = ['privacy.html', 'delete-account.html'].map((name) =>
    readFileSync(path.join(folder, name), 'utf8'),
  );
  rmSync(folder, { recursive: true });

  for (const paragraph of wording({}).slice(0, -2)) expect(privacy).toContain(paragraph);
  for (const page of [privacy, deleting]) {
    expect(page).toContain('choose “Delete account”');
    expect(page).toContain('run by Oak &amp; &lt;Elm&gt;.');
    expect(page).toContain('write to office@example.org.');
  }
});

test('the policy and the manual state the same periods and amounts', () => {
  const figures = (text) =>
    new Set(text.replace(/\s+/g, ' ').match(/\d+ (days|months)|last \d+|\w+ letters/g));
  expect(figures(wording({}).join(' '))).toEqual(figures(readFileSync('docs/privacy.md', 'utf8')));
});
