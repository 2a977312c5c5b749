import { escapeText } from '../paper/document';
import { privacyPolicy, type Operator, type PolicySection } from '.';

const STYLES = `
body { margin: 0; background: #FBF3E6; color: #3B3026; font: 1.0625rem/1.55 ui-rounded, system-ui, sans-serif }
header { background: #CDEAF6; text-align: center; padding: 1.5rem 1rem }
header a { display: inline-flex; align-items: center; gap: .5rem; color: inherit; font-weight: 700 }
main { max-width: 42rem; margin: auto; padding: .5rem 1rem 2rem }
section { margin-top: 1rem; padding: 1.25rem 1.25rem .5rem; border-radius: 26px; background: #FFF; overflow-wrap: anywhere }
h1, h2 { margin: 0; line-height: 1.25 }
h2 { font-size: 1.25rem }`;

function webPage(heading: string, sections: PolicySection[]): string {
  const cards = sections.map(({ id, title, paragraphs }) => {
    const text = paragraphs.map((paragraph) => `<p>${escapeText(paragraph)}</p>`).join('');
    return `<section id="${id}"><h2>${title}</h2>${text}</section>`;
  });
  return `<!DOCTYPE html>
<html lang="en-GB">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${heading} · Tallyhop</title>
<style>${STYLES}</style>
<header><a href="/"><img src="/favicon.ico" alt="" width="48" height="48">Open Tallyhop</a><h1>${heading}</h1></header>
<main>${cards.join('\n')}</main>
</html>`;
}

/** The two pages that the stores link to, by file name. They need no script and no sign-in. */
export function policyPages(operator: Operator): Record<string, string> {
  const sections = privacyPolicy(operator);
  const deleting = sections.filter(({ id }) => ['account', 'pupils', 'contact'].includes(id));
  return {
    'privacy.html': webPage('Privacy policy', sections),
    'delete-account.html': webPage('Delete your account', deleting),
  };
}
