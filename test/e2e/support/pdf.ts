import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { getDocumentProxy } from 'unpdf';

const font = (file) =>
  'data:font/ttf;base64,' + readFileSync(require.resolve(`@expo-google-fonts/${file}`), 'base64');
export const fonts = {
  display: font('fredoka/600SemiBold/Fredoka_600SemiBold.ttf'),
  bold: font('nunito/700Bold/Nunito_700Bold.ttf'),
  heavy: font('nunito/800ExtraBold/Nunito_800ExtraBold.ttf'),
};

export const PAPER_HEIGHTS = { A4: 842, Letter: 792 };
export const HALF_INCH = 36;

/** Letter less 3/4 inch above and below, at WebKit's 1.25 pixels to a point. */
const SAFARI_HEIGHT = Math.floor((PAPER_HEIGHTS.Letter - 3 * HALF_INCH) * 1.25);

export async function printHtml(page, html, paper) {
  await page.setContent(html);
  const pages = await readPdf(await page.pdf(paper));
  expect(pages[0].height).toBeCloseTo(PAPER_HEIGHTS[paper.format], -1);
  return pages;
}

/** Clipped text is still in a PDF, so the browser is asked what does not fit in its box. */
export async function spills(page) {
  await page.evaluate(() => Promise.all([...document.fonts].map((each) => each.load())));
  return page.$$eval('h1, li, ol, .facts, .letter, .page', (boxes) =>
    boxes
      .filter(
        (box) =>
          Math.max(box.scrollWidth - box.clientWidth, box.scrollHeight - box.clientHeight) > 2,
      )
      .map((box) => box.textContent),
  );
}

/** Lays the pages out in Safari's printable height, and lists whatever does not fit. */
export async function squeezeAsSafari(page, html) {
  await page.emulateMedia({ media: 'print' });
  await page.setViewportSize({ width: 720, height: SAFARI_HEIGHT });
  await page.setContent(html);
  const heights = await page.$$eval('.page', (pages) => pages.map((each) => each.offsetHeight));
  return [...heights.filter((height) => height > SAFARI_HEIGHT), ...(await spills(page))];
}

export async function countPages(bytes) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
  await pdf.destroy();
  return pdf.numPages;
}

/**
 * Reads a PDF's pages: each one's size, its text in printing order, and a box round every run of
 * text, from the baseline up to the height of a capital. Lengths are points from the bottom left.
 */
export async function readPdf(bytes) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const { width, height } = page.getViewport({ scale: 1 });
    const { items } = await page.getTextContent();
    const runs = items.filter((item) => item.str.trim() !== '').map(toRun);
    const text = items.map((item) => item.str + (item.hasEOL ? ' ' : '')).join('');
    pages.push({ width, height, runs, text: text.replace(/\s+/g, ' ') });
  }
  await pdf.destroy();
  return pages;
}

function toRun({ str, transform, width, height }) {
  const [left, bottom] = transform.slice(4);
  return { text: str, left, bottom, right: left + width, top: bottom + height * 0.75 };
}

/** Pairs of texts that are printed over each other. Kerning tucks letters in by up to a point. */
export function overlapsOn({ runs }) {
  const cross = (a, b) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > 1 &&
    Math.min(a.top, b.top) > Math.max(a.bottom, b.bottom);
  return runs.flatMap((run, index) =>
    runs.slice(index + 1).flatMap((other) => (cross(run, other) ? [[run.text, other.text]] : [])),
  );
}

/** Texts nearer than `margin` to an edge of the paper. */
export function nearTheEdgeOf({ width, height, runs }, margin) {
  return runs
    .filter((run) => Math.min(run.left, run.bottom, width - run.right, height - run.top) < margin)
    .map((run) => run.text);
}
